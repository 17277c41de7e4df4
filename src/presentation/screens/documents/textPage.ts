import { spacing, type Theme, typeScale } from '../../theme/tokens';

/** Returns an HTML page that shows `text` literally and can load nothing. */
export function buildTextPage(text: string, theme: Theme, fontScale: number): string {
  const escapedText = text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const style = [
    `background:${theme.card}`,
    `color:${theme.text1}`,
    `font:${typeScale.body.fontSize * fontScale}px/1.7 system-ui,sans-serif`,
    `margin:${spacing.md}px`,
    'overflow-wrap:anywhere',
    'white-space:pre-wrap',
  ];
  return [
    '<!doctype html><html lang="zh-Hans"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<body style="${style.join(';')}">${escapedText}</body></html>`,
  ].join('');
}
