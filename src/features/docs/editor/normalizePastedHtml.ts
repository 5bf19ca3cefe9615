import { IMAGE_PATH_PREFIX } from '../services/pageImages';

const CELL_SEPARATOR = ' | ';

function changeTag(element: Element, tagName: string): void {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
}

/** A page holds only uploaded images, so another site's image becomes a link with its alt text. */
function replaceImageWithLink(image: HTMLImageElement): void {
  const link = image.ownerDocument.createElement('a');
  link.href = image.getAttribute('src') ?? '';
  link.textContent = image.alt;
  image.replaceWith(link);
}

/** Puts the cells on one line. Word processors wrap each cell's text in paragraphs. */
function joinRowCells(row: Element): void {
  for (const paragraph of row.querySelectorAll('p, div')) {
    if (paragraph.nextElementSibling) paragraph.append(' ');
    changeTag(paragraph, 'span');
  }
  for (const cell of [...row.children]) {
    if (cell.previousElementSibling) cell.prepend(CELL_SEPARATOR);
    changeTag(cell, 'span');
  }
}

/** Rewrites the elements that a page cannot hold, whose text ProseMirror would drop or join. */
export function normalizePastedHtml(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  const selectAll = (selector: string) => body.querySelectorAll<HTMLElement>(selector);

  body
    .querySelectorAll<HTMLImageElement>(`img:not([src^="${IMAGE_PATH_PREFIX}"])`)
    .forEach(replaceImageWithLink);
  selectAll('h4, h5, h6').forEach((heading) => changeTag(heading, 'h3'));
  selectAll('tr').forEach(joinRowCells);
  selectAll('caption, dt, summary').forEach((element) => changeTag(element, 'p'));
  // Inside a remaining <table>, the next parse would move the text out of its rows.
  selectAll('tr, thead, tbody, tfoot, table').forEach((element) => changeTag(element, 'div'));
  return body.innerHTML;
}
