export interface InsulinName {
  name: string;
  /** RxNorm concept identifier of the product or its ingredient. */
  rxcui: string | null;
  kind: 'rapid' | 'long' | 'mixed';
}

export interface InsulinNames {
  /** Resolves to the best matches first, and rejects if the list of names cannot be loaded. */
  searchInsulins(query: string): Promise<InsulinName[]>;
}
