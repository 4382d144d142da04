const FONT =
  'font-family:Poppins,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:1.55';

/** The light theme. It is inline, because some mail clients remove style sheets. */
const INLINE_STYLES = {
  body: `margin:0;padding:20px 10px;background-color:#F1F5F9;color:#0F172A;${FONT};overflow-wrap:anywhere;word-break:break-word`,
  card: 'max-width:560px;margin:0 auto;background-color:#FFFFFF;color:#0F172A;border-radius:16px;overflow:hidden',
  banner:
    'margin:0;padding:18px 20px;background-color:#0057FF;background-image:linear-gradient(120deg,#003DBF,#0057FF,#0072E5);color:#FFFFFF;font-size:18px;font-weight:700;line-height:1.35',
  cover: 'height:180px;background-color:#E3EDFF;background-position:center;background-size:cover',
  content: 'padding:24px 20px 8px',
  heading: 'margin:0 0 12px;font-size:24px;line-height:1.25',
  paragraph: 'margin:0 0 16px',
  code: 'margin:0 0 16px;padding:16px 0 16px 8px;border-radius:12px;background-color:#E3EDFF;color:#1D4ED8;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  detailGroup: 'padding:10px 0;border-top:1px solid #E2E8F0',
  detailRow: 'width:100%;border-spacing:0;font-size:15px;line-height:1.4',
  detailLabel: 'padding:6px 16px 6px 0;color:#5B6B82;vertical-align:top;white-space:nowrap',
  detailValue: 'padding:6px 0;color:#0F172A;font-weight:600;text-align:right',
  detailNote: 'color:#5B6B82;font-size:13px;font-weight:400',
  action:
    'display:block;margin:6px 0 20px;padding:14px 12px;border-radius:12px;background-color:#0057FF;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  sectionTitle: 'margin:0;font-size:16px',
  sectionText: 'margin:2px 0 16px;color:#5B6B82;font-size:15px',
  footnote:
    'max-width:520px;margin:16px auto 0;padding:0 20px;color:#5B6B82;font-size:13px;text-align:center',
};

type StyleName = keyof typeof INLINE_STYLES;

const DARK_DECLARATIONS: Partial<Record<StyleName, string[]>> = {
  body: ['background-color:#0B1220', 'color:#F1F5F9'],
  card: ['background-color:#151F32', 'color:#F1F5F9'],
  cover: ['background-color:#172C55'],
  code: ['background-color:#172C55', 'color:#93C5FD'],
  detailGroup: ['border-color:#26344B'],
  detailLabel: ['color:#9AA9BF'],
  detailValue: ['color:#F1F5F9'],
  detailNote: ['color:#9AA9BF'],
  action: ['background-color:#2563EB'],
  sectionText: ['color:#9AA9BF'],
  footnote: ['color:#9AA9BF'],
};

function buildDarkRule([name, declarations]: [string, string[]]): string {
  // Only an important declaration overrides an inline style.
  return `.${name}{${declarations.map((declaration) => `${declaration}!important`).join(';')}}`;
}

/** The dark theme. A mail client that ignores or removes it shows the complete light theme. */
export const DARK_STYLESHEET = [
  ':root{color-scheme:light dark}',
  `@media (prefers-color-scheme:dark){${Object.entries(DARK_DECLARATIONS).map(buildDarkRule).join('')}}`,
].join('');

/** Returns the attributes that style an element in both themes. */
export function getStyleProps(name: StyleName): { class: string; style: string } {
  return { class: name, style: INLINE_STYLES[name] };
}
