import { randomUUID } from 'node:crypto';

type Author = 'device' | 'colleague';

/** What one scope must contain once every write so far has been applied once, in order. */
export class ScopeModel {
  private rows = [];
  private revision: number;

  constructor({ revision }) {
    this.revision = revision;
  }

  createRow(author: Author) {
    const row = { id: randomUUID(), author, version: 0 };
    this.rows.push(row);
    return this.editRow(row);
  }

  /** Each author edits only their own rows, so the outcome does not depend on timing. */
  findRow(author: Author, index: number) {
    const ownRows = this.rows.filter((row) => row.author === author);
    return ownRows[index % ownRows.length];
  }

  editRow(row) {
    this.recordWrite();
    return Object.assign(row, { text: `Write ${this.revision}`, version: row.version + 1 });
  }

  deleteRow(row) {
    this.recordWrite();
    this.rows = this.rows.filter((otherRow) => otherRow !== row);
  }

  recordWrite() {
    this.revision += 1;
  }

  getTexts(): string[] {
    return this.rows.map(({ text }) => text);
  }

  /** Each write increments the revision, so a lost or repeated one shows there. */
  expectToMatch({ revision, items }, textKey: string) {
    const texts = items.filter(({ deleted }) => !deleted).map((item) => [item.id, item[textKey]]);
    expect(new Map(texts)).toEqual(new Map(this.rows.map(({ id, text }) => [id, text])));
    expect(revision).toBe(this.revision);
  }
}
