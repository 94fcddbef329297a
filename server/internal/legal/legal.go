// Package legal serves the public web pages that the app stores require.
package legal

import (
	"bytes"
	"cmp"
	"context"
	"embed"
	"fmt"
	"html/template"

	"madang/server/internal/api"
	"madang/server/internal/auth"
	"madang/server/internal/backend"
	"madang/server/internal/platform/convert"
)

//go:embed pages
var pageFiles embed.FS

var templates = template.Must(template.ParseFS(pageFiles, "pages/*.html"))

// Handler implements the terms and privacy operations.
type Handler struct{ backend.Services }

// Page selects the template pages/<Name>.<Language>.html. Korean is the default language.
type Page struct {
	Name         string
	Language     *api.LegalLanguage
	SupportEmail string
	// Outcome and Email are the state of the deletion form after a submission.
	Outcome string
	Email   string
}

// GetTermsPage returns the terms of service.
func (h Handler) GetTermsPage(_ context.Context, request api.GetTermsPageRequestObject) (api.GetTermsPageResponseObject, error) {
	body, err := RenderPage(Page{Name: "terms", Language: request.Params.Language, SupportEmail: h.Config.SupportEmail})
	return api.GetTermsPage200TextHTMLResponse{Body: body}, err
}

// GetPrivacyPage returns the privacy policy.
func (h Handler) GetPrivacyPage(_ context.Context, request api.GetPrivacyPageRequestObject) (api.GetPrivacyPageResponseObject, error) {
	body, err := RenderPage(Page{Name: "privacy", Language: request.Params.Language, SupportEmail: h.Config.SupportEmail})
	return api.GetPrivacyPage200TextHTMLResponse{Body: body}, err
}

// RenderPage returns a complete HTML document.
func RenderPage(page Page) (*bytes.Buffer, error) {
	name := fmt.Sprintf("%s.%s.html", page.Name, cmp.Or(convert.ValueOrZero(page.Language), api.LegalLanguageKo))
	data := struct {
		Page
		Version string
	}{Page: page, Version: auth.TermsVersion}
	var body bytes.Buffer
	if err := templates.ExecuteTemplate(&body, name, data); err != nil {
		return nil, fmt.Errorf("render page %s: %w", name, err)
	}
	return &body, nil
}
