@import '../fonts.css';

:root {
  --background: light-dark(#f1f5f9, #0b1120);
  --surface: light-dark(#ffffff, #172033);
  --border: light-dark(#cbd5e1, #475569);
  --secondary-text: light-dark(#4b5563, #a9b6c9);
  --primary: light-dark(#1d4ed8, #7fb0ff);

  accent-color: var(--primary);
  background: var(--background);
  color: light-dark(#111827, #f1f5f9);
  color-scheme: light dark;
  font:
    13px/1.4 Pretendard-Regular,
    sans-serif;
}

body {
  margin: 0;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  height: 100dvh;
  padding: 0 16px;
}

.phone,
.panel {
  height: min(844px, 100dvh - 48px);
}

.phone {
  flex: none;
  width: 390px;
  border: 8px solid #1e293b;
  border-radius: 24px;
}

.panel {
  display: flex;
  flex: 0 1 680px;
  flex-wrap: wrap;
  align-content: start;
  gap: 12px;
  overflow-y: auto;
}

.column,
section,
.entries {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.column {
  flex: 1 1 300px;
  gap: 12px;
  min-width: 0;
}

section {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

h2,
strong {
  margin: 0;
  font:
    14px/1.4 Pretendard-SemiBold,
    sans-serif;
}

small,
output {
  display: block;
  color: var(--secondary-text);
  font-size: 12px;
}

button,
input,
select,
textarea {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

textarea {
  resize: vertical;
}

button {
  flex: none;
  cursor: pointer;

  &:hover {
    color: var(--primary);
  }

  &:disabled {
    opacity: 0.5;
    pointer-events: none;
  }
}

.row,
.buttons,
.widget button {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row > :first-child,
.widget button > :first-child {
  flex: 1;
  min-width: 0;
}

.entries {
  max-height: 220px;
  overflow-y: auto;
}

.entry,
.widget {
  display: grid;
  gap: 4px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--background);
  text-align: start;
  white-space: pre-wrap;
}

.widget {
  button {
    padding: 2px 0;
    border: 0;
    background: none;
    text-align: start;
  }

  mark {
    background: none;
    color: light-dark(#b91c1c, #fc9a9a);
  }

  [data-type]::before {
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--primary);
    content: '';
  }

  [data-type='sponsorship']::before {
    background: light-dark(#0f766e, #4fd8c4);
  }

  [data-type='wedding']::before {
    background: light-dark(#be185d, #f78fbf);
  }
}

@media (width < 760px) {
  main {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
