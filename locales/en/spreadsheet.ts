import type ko from '../ko/spreadsheet';
import type { Translation } from '../translation';

export default {
  chooseFile: 'Choose a file',
  replaceFile: 'Tap to choose another file',
  formats: 'Excel (XLSX) or CSV, up to 10 MB',
  fileRequired: 'Choose a file to upload',
  pickFailed: 'The file could not be opened. Please choose it again.',
  row: 'Row {{row}}',
  actualValue: 'In the file: {{value}}',
  expectedValue: 'Calculated: {{value}}',
  problemCount: '{{count}} errors',
  problemCount_one: '1 error',
  errors: {
    spreadsheet_legacy_format:
      'This is an old .xls file or has a password. In Excel, save it as XLSX without a password.',
    spreadsheet_html: 'This file is a web page. Open it in Excel and save it as XLSX.',
    spreadsheet_encoding: 'The text encoding cannot be read. Save the file as XLSX or CSV UTF-8.',
    spreadsheet_corrupt: 'The file is damaged or is not a workbook. Save it again as XLSX.',
    spreadsheet_malformed_quotes: 'A quotation mark (") is not closed. Fix it, or save the file as XLSX.',
    spreadsheet_empty: 'The file has no data rows',
    spreadsheet_missing_column: 'A required column was not found. Check the names in the header row.',
    spreadsheet_too_many_rows: 'A file can have at most 30,000 rows',
    spreadsheet_too_many_columns: 'A file can have at most 200 columns',
    spreadsheet_too_large: 'The workbook is too large when opened. Keep only the sheet you need, or save it as CSV.',
    invalid_decimal: 'Not a number',
    invalid_date: 'Not a date. Write it like 2027-03-15.',
    ambiguous_date: 'The day and month could be swapped. Write it like 2027-03-15.',
  },
} satisfies Translation<typeof ko>;
