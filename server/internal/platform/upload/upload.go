// Package upload reads a multipart request with one file.
package upload

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"madang/server/internal/platform/apperror"
)

const (
	maxFileBytes      = 10 << 20
	maxFileNameLength = 200
)

// File is the part named "file", with the request's other parts as Fields.
type File struct {
	// Name is NFC text of at most 200 characters that PostgreSQL can store.
	Name    string
	Content []byte
	Fields  map[string]string
}

// ReadFile reads the whole request. The contract does not validate multipart bodies, so the caller checks Fields.
func ReadFile(reader *multipart.Reader) (File, error) {
	file := File{Fields: map[string]string{}}
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped EOF means a truncated body.
			break
		}
		if err != nil {
			return File{}, wrapReadError(err)
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return File{}, wrapReadError(err)
		}
		if part.FormName() != "file" {
			file.Fields[part.FormName()] = string(content)
			continue
		}
		if file.Content != nil {
			return File{}, apperror.Invalid("file", "invalid_request", "the request has more than one part named file")
		}
		file.Name, file.Content = cleanFileName(part.FileName()), content
	}
	if len(file.Content) == 0 {
		return File{}, apperror.Invalid("file", "empty_file", "the part named file is missing or empty")
	}
	if len(file.Content) > maxFileBytes {
		return File{}, apperror.New(apperror.KindTooLarge, "too_large", "file has %d bytes, expected at most %d", len(file.Content), maxFileBytes)
	}
	return file, nil
}

// cleanFileName also reverses the percent-encoding that React Native's FormData applies. A name such as "100%.xlsx" stays.
func cleanFileName(name string) string {
	if decoded, err := url.PathUnescape(name); err == nil && utf8.ValidString(decoded) {
		name = decoded
	}
	name = strings.ToValidUTF8(strings.ReplaceAll(name, "\x00", ""), "?")
	return fmt.Sprintf("%.*s", maxFileNameLength, norm.NFC.String(name))
}

func wrapReadError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	return apperror.Invalid("file", "invalid_request", "the multipart body is malformed or truncated")
}
