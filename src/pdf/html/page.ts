import { UNREADABLE_LINE_MESSAGE } from "@/diary/diaryText";
import { SHEET_CAPTIONS, type SheetContent } from "@/sheet/sheetContent";
import type { DiaryLine } from "@/storage/records";
import type { StoredRecord } from "@/storage/serialization";
import { escapeHtml, removeIndentation } from "./markup";
import { renderMoon } from "./moon";

export interface PdfPage {
  content: SheetContent;
  line: StoredRecord<DiaryLine>;
}

function renderDate(content: SheetContent): string {
  const { year, month, day, eraLabel, weekdayLabel, holidayName, moonName, moonAgeLabel } = content;
  return `
    <header><b><big>${month}</big>月</b><span>${year}　${eraLabel}</span><em>${weekdayLabel}</em></header>
    <div class="hero">
      <h1>${day}</h1>
      ${holidayName ? `<h2>${escapeHtml(holidayName)}</h2>` : ""}
      ${renderMoon(content.phaseAngle)}
      <p><b>${moonName.kanji}</b> ${moonAgeLabel}</p>
    </div>`;
}

function renderFacts({ lunisolarLabel, tide, solarTerm, isSolarTermStart }: SheetContent): string {
  const solarTermCaption = isSolarTermStart ? SHEET_CAPTIONS.solarTermStart : SHEET_CAPTIONS.solarTerm;
  return `
    <ul>
      <li>${SHEET_CAPTIONS.lunisolar}<b>${lunisolarLabel}</b></li>
      <li class="tide">${SHEET_CAPTIONS.tide}<b>${tide.kanji}</b></li>
      <li${isSolarTermStart ? ' class="start"' : ""}>${solarTermCaption}<b>${solarTerm.kanji}</b></li>
    </ul>`;
}

function renderSeason({ microSeason, microSeasonPosition, note }: SheetContent): string {
  return `
    <figure>
      <div><p class="${microSeason.id}"></p></div>
      <h3>${microSeason.kanji}<i>${microSeasonPosition}</i></h3>
      <small>${microSeason.reading}</small>
    </figure>
    ${note ? `<p class="note">${escapeHtml(note)}</p>` : ""}`;
}

function renderDiaryLine(line: PdfPage["line"]): string {
  if (line.status === "invalid") return `<p class="unreadable">（${UNREADABLE_LINE_MESSAGE}）</p>`;
  return line.value ? `<p>${escapeHtml(line.value.text)}</p>` : "";
}

/** One day: the sheet, and the diary line under it. The markup is terse because Android limits the HTML's size. */
export function renderPage({ content, line }: PdfPage): string {
  const sheet = removeIndentation(`
    <article class="${content.colorRole}">
      <div class="binding">${SHEET_CAPTIONS.title}</div>
      ${renderDate(content)}${renderFacts(content)}${renderSeason(content)}
    </article>`);
  return `<section>${sheet}<footer>${renderDiaryLine(line)}</footer></section>`;
}
