package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"

	"github.com/xuri/excelize/v2"

	"madang/server/internal/platform/apperror"
)

func (s *Sheet) readWorkbook(content []byte) error {
	s.IsWorkbook = true
	err := s.readFirstWorksheet(content)
	if _, isRefusal := errors.AsType[*apperror.Error](err); err == nil || isRefusal {
		return err
	}
	return newFileError("spreadsheet_corrupt", "file is not a readable XLSX workbook: %.200s", err.Error())
}

func (s *Sheet) readFirstWorksheet(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	// archive/zip fails a read that exceeds the declared size, so the declared sizes are a bound.
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return newExpansionError()
		}
		remainingBytes -= part.UncompressedSize64
	}
	inspection, err := inspectWorkbook(archive)
	if err != nil || inspection.sheetName == "" {
		return err
	}
	s.HasOtherSheets, s.usesDate1904 = inspection.hasOtherSheets, inspection.usesDate1904

	// A formatted value can lose its minus sign, so cells are read raw.
	options := excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes}
	file, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return err
	}
	defer file.Close()
	rows, err := file.Rows(inspection.sheetName)
	if err != nil {
		return err
	}
	defer rows.Close()
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns(options)
		if err != nil {
			return err
		}
		for _, formula := range inspection.uncachedFormulas[number] {
			if formula.columnIndex < len(cells) {
				cells[formula.columnIndex] = "=" + formula.source
			}
		}
		if err := s.appendRow(number, cells); err != nil {
			return err
		}
	}
	return rows.Error()
}
