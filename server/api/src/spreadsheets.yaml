components:
  schemas:
    SpreadsheetProblem:
      description: A row or cell of an uploaded spreadsheet that cannot be used.
      x-go-type: spreadsheet.Problem
      x-go-type-import: { path: madang/server/internal/platform/spreadsheet }
      type: object
      additionalProperties: false
      required: [row, code]
      properties:
        row: { type: integer, description: The row number that a spreadsheet program shows. }
        column: { type: string, description: 'The header label, or the column letter when there is none.' }
        code: { type: string }
        value: { type: string, description: The text of the cell. }
        expected: { type: string, description: The value that the rest of the file implies. }
