export interface DataServices {
  apiUrl: string;
}
