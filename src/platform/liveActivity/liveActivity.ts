export interface LiveActivity {}
