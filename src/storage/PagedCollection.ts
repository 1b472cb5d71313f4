import { createEmptyPage, type Page } from "./readPages";
import { type CollectionName, getPageKey, MAX_RECORDS_PER_PAGE } from "./storageFormat";
import type { WriteQueue } from "./WriteQueue";

interface PagedCollectionOptions<Item> {
  name: CollectionName;
  pages: Page<Item>[];
  writeQueue: WriteQueue;
  onPageAdded: () => void;
}

function hasCapacity(page: Page<unknown>): boolean {
  return (
    !page.isUnreadable && page.records.length + page.invalidValues.length < MAX_RECORDS_PER_PAGE
  );
}

function isPageDamaged(page: Page<unknown>): boolean {
  return page.isUnreadable || page.invalidValues.length > 0;
}

/** The records of one collection. A change schedules a write of only the pages that it affects. */
export class PagedCollection<Item extends { id: string }> {
  private readonly options: PagedCollectionOptions<Item>;
  private readonly pages: Page<Item>[];
  /** Keeps deleted ids, so that an undone deletion returns the record to its page. */
  private readonly pagesByRecordId = new Map<string, Page<Item>>();

  constructor(options: PagedCollectionOptions<Item>) {
    this.options = options;
    this.pages = options.pages;
    this.indexRecords();
  }

  get pageCount(): number {
    return this.pages.length;
  }

  get isDamaged(): boolean {
    return this.pages.some(isPageDamaged);
  }

  listRecords(): Item[] {
    return ([] as Item[]).concat(...this.pages.map((page) => page.records));
  }

  findRecord(id: string): Item | undefined {
    return this.pagesByRecordId.get(id)?.records.find((record) => record.id === id);
  }

  /** Inserts each record, or replaces it by id. */
  saveRecords(records: readonly Item[]): void {
    this.markPagesDirty(new Set(records.map((record) => this.putRecord(record))));
  }

  deleteRecords(records: readonly Item[]): void {
    const deletedIds = new Set(records.map((record) => record.id));
    const changedPages = new Set<Page<Item>>();
    for (const id of deletedIds) {
      const page = this.pagesByRecordId.get(id);
      if (page) changedPages.add(page);
    }
    for (const page of changedPages) {
      page.records = page.records.filter((record) => !deletedIds.has(record.id));
    }
    this.markPagesDirty(changedPages);
  }

  /** Drops the invalid values, and overwrites each unreadable page with an empty one. */
  discardDamagedData(): void {
    const damagedPages = this.pages.filter(isPageDamaged);
    for (const page of damagedPages) {
      page.isUnreadable = false;
      page.invalidValues = [];
    }
    this.markPagesDirty(damagedPages);
  }

  /** Detects a repeated id by the size of the index, which saves a lookup per record at launch. */
  private indexRecords(): void {
    const { pagesByRecordId } = this;
    let recordCount = 0;
    for (const page of this.pages) {
      page.records.forEach((record) => {
        pagesByRecordId.set(record.id, page);
      });
      recordCount += page.records.length;
    }
    if (pagesByRecordId.size < recordCount) this.invalidateRepeatedIds();
  }

  /** Keeps the first record with each id, and treats the others as invalid values. */
  private invalidateRepeatedIds(): void {
    this.pagesByRecordId.clear();
    for (const page of this.pages) {
      for (const record of page.records.splice(0)) {
        if (this.pagesByRecordId.has(record.id)) {
          page.invalidValues.push(record);
        } else {
          page.records.push(record);
          this.pagesByRecordId.set(record.id, page);
        }
      }
    }
  }

  private putRecord(record: Item): Page<Item> {
    const previousPage = this.pagesByRecordId.get(record.id);
    const recordIndex = previousPage?.records.findIndex(({ id }) => id === record.id) ?? -1;
    if (previousPage && recordIndex >= 0) {
      previousPage.records[recordIndex] = record;
      return previousPage;
    }
    const page = previousPage && hasCapacity(previousPage) ? previousPage : this.getWritablePage();
    page.records.push(record);
    this.pagesByRecordId.set(record.id, page);
    return page;
  }

  private getWritablePage(): Page<Item> {
    const lastPage = this.pages[this.pages.length - 1];
    if (lastPage && hasCapacity(lastPage)) return lastPage;
    const page = createEmptyPage<Item>(getPageKey(this.options.name, this.pages.length));
    this.pages.push(page);
    this.options.onPageAdded();
    return page;
  }

  private markPagesDirty(pages: Iterable<Page<Item>>): void {
    for (const page of pages) {
      this.options.writeQueue.markDirty(page.key, () => page.invalidValues.concat(page.records));
    }
  }
}
