package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"unicode/utf8"

	"github.com/domonda/go-types/charset"
	"golang.org/x/text/encoding/korean"

	"madang/server/internal/platform/apperror"
)

const sampleRecordCount = 20

var (
	separators    = []rune{'\t', ';', '|', ','}
	encodings     = []charset.Encoding{charset.UTF8Encoding(), cp949{}}
	markupPattern = regexp.MustCompile(`(?i)^\s*(<(!doctype|\?xml|html|head|meta|body|style|table)|mime-version:)`)
)

// cp949 adapts x/text's EUCKR, which is code page 949, to charset.Encoding.
type cp949 struct{}

func (cp949) Encode(text []byte) ([]byte, error) { return korean.EUCKR.NewEncoder().Bytes(text) }
func (cp949) Decode(data []byte) ([]byte, error) { return korean.EUCKR.NewDecoder().Bytes(data) }
func (cp949) Name() string                       { return "CP949" }
func (cp949) String() string                     { return "CP949" }
func (cp949) BOM() charset.BOM                   { return charset.NoBOM }

func (s *Sheet) readDelimited(content []byte, columns []Column) error {
	var labels []string
	for _, column := range columns {
		labels = append(labels, column.Labels...)
	}
	text, _, err := charset.AutoDecode(content, encodings, labels)
	if markupPattern.Match(text) {
		return newFileError("spreadsheet_html", "file is an HTML or XML document, expected CSV or XLSX")
	}
	if err != nil || bytes.ContainsRune(text, utf8.RuneError) || bytes.ContainsRune(text, 0) {
		return newFileError("spreadsheet_encoding", "file encoding is not UTF-8, UTF-16 with a BOM or CP949")
	}
	// Classic Mac OS line endings, which Excel's "CSV (Macintosh)" still writes.
	text = bytes.ReplaceAll(bytes.ReplaceAll(text, []byte("\r\n"), []byte("\n")), []byte("\r"), []byte("\n"))

	// The CSV reader takes 40 bytes a cell, so it receives at most maxRowBytes for each record.
	source := &io.LimitedReader{R: bytes.NewReader(text)}
	reader := newCSVReader(source, chooseSeparator(text[:min(len(text), maxRowBytes)], labels))
	for {
		source.N = maxRowBytes
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return newQuoteError(parseError.StartLine)
		}
		if err != nil {
			return fmt.Errorf("read CSV record: %w", err)
		}
		line, _ := reader.FieldPos(0)
		if source.N <= 0 {
			return newRowSizeError(line)
		}
		if err := s.appendRow(line, cells); err != nil {
			return err
		}
	}
}

// newCSVReader leaves LazyQuotes off, because it silently merges the rows after an unclosed quote.
func newCSVReader(source io.Reader, separator rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	reader.TrimLeadingSpace = separator != '\t' // With tabs it would drop empty cells.
	return reader
}

// chooseSeparator prefers the separator that isolates the most labels, then the one that splits the most records.
func chooseSeparator(text []byte, labels []string) rune {
	bestSeparator, bestScore := ',', 0
	for _, separator := range separators {
		reader := newCSVReader(bytes.NewReader(text), separator)
		score := 0
		for range sampleRecordCount {
			cells, err := reader.Read()
			if err != nil || len(cells) < 2 {
				continue
			}
			score++
			if slices.ContainsFunc(labels, newLabelIndex(cells[:min(len(cells), MaxColumns)]).hasLabel) {
				score += sampleRecordCount
			}
		}
		if score > bestScore {
			bestSeparator, bestScore = separator, score
		}
	}
	return bestSeparator
}

func newQuoteError(rowNumber int) error {
	const code = "spreadsheet_malformed_quotes"
	refusal := newFileError(code, "row %d has an unclosed or misplaced quotation mark", rowNumber)
	refusal.Fields = append(refusal.Fields, apperror.FieldError{Field: fmt.Sprintf("rows.%d", rowNumber), Code: code})
	return refusal
}
