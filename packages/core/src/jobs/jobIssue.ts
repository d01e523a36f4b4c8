export interface JobIssue {
  path: (string | number)[];
  message: string;
}
