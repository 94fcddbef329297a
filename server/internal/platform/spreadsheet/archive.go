package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"
)

// archive indexes the parts of an XLSX file by their lower-case names.
type archive map[string]*zip.File

func openArchive(content []byte) (archive, error) {
	reader, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, err
	}
	parts := archive{}
	// archive/zip fails a read that exceeds the declared size, so the declared sizes are a bound.
	remainingBytes := uint64(maxUnzippedBytes)
	for _, part := range reader.File {
		if part.UncompressedSize64 > remainingBytes {
			return nil, newSizeError("file expands to more than %d bytes", maxUnzippedBytes)
		}
		remainingBytes -= part.UncompressedSize64
		parts[strings.ToLower(strings.ReplaceAll(part.Name, `\`, "/"))] = part
	}
	return parts, nil
}

// visitElements decodes each element of a part that has the local name elementName. Truncated XML is an error.
// An element and the start tags around it may take maxRowBytes together, which bounds the decoder's memory.
func visitElements[Element any](parts archive, partName, elementName string, visit func(Element) error) error {
	part, exists := parts[partName]
	if !exists {
		return fmt.Errorf("part %q is missing", partName)
	}
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	source := &io.LimitedReader{R: reader}
	decoder := xml.NewDecoder(source)
	limitsByDepth := []int64{maxRowBytes}
	for {
		limit, startOffset := limitsByDepth[len(limitsByDepth)-1], decoder.InputOffset()
		source.N = limit
		token, err := decoder.Token()
		switch tag := token.(type) {
		case xml.EndElement:
			limitsByDepth = limitsByDepth[:len(limitsByDepth)-1]
		case xml.StartElement:
			if tag.Name.Local != elementName {
				limitsByDepth = append(limitsByDepth, limit-(decoder.InputOffset()-startOffset))
				break
			}
			var element Element
			if err = decoder.DecodeElement(&element, &tag); err == nil {
				err = visit(element)
			}
		}
		switch {
		case source.N <= 0:
			return newSizeError("part %q has an element of more than %d bytes", partName, maxRowBytes)
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return err
		}
	}
}
