declare module 'exceljs/dist/exceljs.bare.min.js' {
  const exceljs: Pick<typeof import('exceljs'), 'Workbook'>;
  export default exceljs;
}
