export const PAGE_STYLE = `
nav { display: flex; gap: 8px; margin-bottom: 16px; }
nav a { flex: 1; border-radius: 22px; border: 1px solid var(--outline); background: var(--surface); }
nav a[aria-current] { background: var(--action); color: var(--onAction); }
label { display: block; margin: 14px 0 6px; font-size: 14px; font-weight: 700; }
input { width: 100%; min-height: 48px; padding: 0 14px; font: inherit; color: inherit; background: var(--page); border: 1px solid var(--outline); border-radius: 14px; }
small { display: block; margin-top: 4px; color: var(--hint); font-size: 13px; }
[role='alert'] { color: var(--danger); font-weight: 600; }
code { display: block; padding: 16px 4px; border-radius: 12px; background: var(--tint); font-size: 18px; font-weight: 700; text-align: center; user-select: all; }
`;
