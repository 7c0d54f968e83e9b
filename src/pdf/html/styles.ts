import { colors, dayColors, fonts } from "@/ui/theme";

/** A5 portrait. */
export const PAGE_SIZE_PT = { width: 420, height: 595 };

/**
 * The page measures 560 × 793 px in Chromium and 525 × 743 px in WebKit, which shrinks a wider body to fit.
 * A section is shorter than either page, so that rounding never spills it onto a blank one.
 */
const SECTION_SIZE_PX = { width: 560, height: 742 };

const REGULAR_FONT = `"${fonts.regular}", serif`;
const BOLD_FONT = `"${fonts.bold}", serif`;
const DIARY_FONT = `"${fonts.handwriting}", "Hiragino Mincho ProN", serif`;

const DAY_COLOR_RULES = Object.entries(dayColors)
  .map(([role, color]) => `.${role} h1, .${role} em { color: ${color} }`)
  .join("\n");

export const PAGE_STYLES = `
@page { size: ${PAGE_SIZE_PT.width}pt ${PAGE_SIZE_PT.height}pt; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: none; text-size-adjust: none;
}
body { width: ${SECTION_SIZE_PX.width}px; color: ${colors.text}; font-family: ${REGULAR_FONT} }
b, em, h1, h2, h3 { font: normal 1em ${BOLD_FONT} }
.definitions { position: absolute; width: 0; height: 0 }

section { height: ${SECTION_SIZE_PX.height}px; padding: 46px 56px 0; overflow: hidden; break-inside: avoid }
section + section { break-before: page }
article {
  display: flex; flex-direction: column; height: 618px; padding: 0 24px 22px;
  border: 1px solid ${colors.separator}; border-top: 0; border-bottom-width: 3px;
  background: ${colors.paper};
}
article > * { flex: none }

.binding {
  position: relative; margin: 0 -29px; padding-left: 7px; border-radius: 4px 4px 0 0;
  background: ${colors.link}; color: ${colors.textOnDark};
  font-size: 12px; line-height: 27px; letter-spacing: 7px; text-align: center;
}
.binding::before, .binding::after {
  content: ""; position: absolute; top: 10px; left: 50px; width: 8px; height: 8px;
  border-radius: 50%; background: ${colors.moonLit};
}
.binding::after { left: auto; right: 50px }

header { display: flex; align-items: baseline; height: 48px; padding-top: 10px }
header b { font-size: 17px }
header big { font-size: 27px }
header span { flex: 1; margin-left: 12px; color: ${colors.textSecondary}; font-size: 14px }
header em { font-size: 19px }

.hero { position: relative; height: 176px }
.hero > * { position: absolute; text-align: center; white-space: nowrap }
h1 { top: -12px; width: 230px; font-size: 164px; line-height: 156px; letter-spacing: -3px }
h2 { bottom: 7px; width: 230px; color: ${colors.accent}; font-size: 15px; letter-spacing: 1px }
.moon { top: 14px; right: 18px; width: 118px; height: 118px; border-radius: 50% }
.hero svg { right: 4px; width: 146px; height: 146px; fill: ${colors.moonUnlit} }
.hero p { right: 0; bottom: 7px; width: 154px; color: ${colors.textSecondary}; font-size: 12px }
.hero b { color: ${colors.text}; font-size: 15px }
${DAY_COLOR_RULES}

ul {
  display: flex; padding: 7px 0; list-style: none;
  border-top: 1px solid ${colors.text}; border-bottom: 1px solid ${colors.separator};
}
li { width: 28%; color: ${colors.textSecondary}; font-size: 12px; line-height: 17px; text-align: center }
li:first-child { width: 46% }
li b { display: block; color: ${colors.text}; font-size: 21px; line-height: 30px; white-space: nowrap }
.tide { width: 26%; border: solid ${colors.separator}; border-width: 0 1px }
.tide b { color: ${colors.link} }
.start, .start b { color: ${colors.accent} }

article > figure { position: relative; flex: 1; margin-top: 15px }
figure > * { position: absolute; top: 0; height: 100% }
/* The frame clips the print. With object-fit, Chromium decodes it for every page and prints 3 times slower. */
figure div { width: 326px; border: 1px solid ${colors.text}; overflow: hidden }
figure p {
  position: absolute; left: 50%; height: 100%; min-height: 216px; aspect-ratio: 3 / 2; transform: translateX(-50%);
}
h3, small { writing-mode: vertical-rl; white-space: nowrap }
h3 { right: 20px; width: 40px; font-size: 31px; line-height: 40px; letter-spacing: 6px }
h3 i {
  display: inline-block; margin-top: 7px; padding: 5px 0 3px; border-radius: 2px; vertical-align: middle;
  background: ${colors.accent}; color: ${colors.paper};
  font-size: 12px; font-style: normal; line-height: 21px; letter-spacing: 2px;
}
small { right: 0; width: 16px; color: ${colors.textSecondary}; font-size: 12px; line-height: 16px; letter-spacing: 2px }
.note { margin: 11px 0 -8px; font-size: 15px; line-height: 25px }

footer { position: relative; height: 64px; margin-top: 12px }
footer::before, footer::after {
  content: ""; position: absolute; top: 31px; left: 0; right: 0; border-top: 1px dotted ${colors.textSecondary};
}
footer::after { top: 63px }
footer p {
  padding: 1px 2px 0; color: ${colors.binding}; font: 17px/32px ${DIARY_FONT};
  white-space: break-spaces; word-break: break-all;
}
footer .unreadable { color: ${colors.accent}; font: 13px/32px ${REGULAR_FONT} }
`;
