export interface LocationAdapters {}
