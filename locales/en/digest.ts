import type * as ko from '../ko';

export const digest: typeof ko.digest = {
  heading: '[Magamkok] {{date}}',
  greeting: '{{name}}, here is your schedule for today.',
  footer:
    'You asked for this message on each day that has something due. Turn it off in Magamkok Settings.',
  button: 'Open Magamkok',
  item: {
    today: 'Today',
    overdue: '{{dayCount}}d overdue',
    remainder: 'and {{itemCount}} more',
  },
  phoneCode: {
    subject: 'Magamkok code',
    text: '[Magamkok] Your code is {{code}}. Enter it within {{minuteCount}} minutes.',
  },
};
