export interface FileAdapters {}
