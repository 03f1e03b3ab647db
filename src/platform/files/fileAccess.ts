export interface FileAccess {}
