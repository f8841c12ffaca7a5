/// <reference types="vite/client" />
import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import iconUrl from '../../assets/icon.svg';

export function renderPage(content: ReactElement): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The document has no element with id "root"');
  }
  createRoot(container).render(
    <>
      <link rel="icon" href={iconUrl} />
      {content}
    </>,
  );
}
