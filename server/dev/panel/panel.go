// Package panel serves the development server's control page at /dev.
package panel

import (
	"context"
	_ "embed"
	"encoding/json"
	"html/template"
	"log"
	"net/http"
	"net/url"
	"sync/atomic"

	"madang/server/dev/fake"
	"madang/server/dev/seed"
)

//go:embed panel.html
var pageSource string

var page = template.Must(template.New("panel").Funcs(template.FuncMap{"formatJSON": formatJSON}).Parse(pageSource))

// Panel lists what the fakes received and lets a developer trigger their failures.
type Panel struct {
	fakes *fake.Set
	demo  *seed.Demo
	// Logs are served as JSON at GET /dev/logs/{name}.
	Logs map[string]func() any
	// Switches are set by POST /dev/switches/{name} with the form value enabled=true or false.
	Switches map[string]*atomic.Bool
	// Actions run on POST /dev/actions/{name} with their Fields as form values.
	Actions map[string]Action
}

// Action simulates an event from outside. Fields maps each input to its example value.
type Action struct {
	Fields map[string]string
	Run    func(ctx context.Context, values url.Values) error
}

// NewHandler returns the routes under /dev.
func NewHandler(fakes *fake.Set, demo *seed.Demo) http.Handler {
	panel := &Panel{fakes: fakes, demo: demo, Logs: map[string]func() any{}, Switches: map[string]*atomic.Bool{}, Actions: map[string]Action{}}
	panel.Logs["mail"] = func() any { return fakes.Mailer.GetRecords() }
	panel.addPushControls()
	panel.addMediaControls()
	panel.addEntryControls()
	panel.addParkingControls()
	panel.addCallControls()
	panel.addChargerControls()
	panel.addComplexControls()

	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev", func(writer http.ResponseWriter, _ *http.Request) { logWriteError(page.Execute(writer, panel)) })
	for name, getRecords := range panel.Logs {
		mux.HandleFunc("GET /dev/logs/"+name, func(writer http.ResponseWriter, _ *http.Request) {
			logWriteError(json.NewEncoder(writer).Encode(getRecords()))
		})
	}
	for name, value := range panel.Switches {
		mux.Handle("POST /dev/switches/"+name, Action{Run: func(_ context.Context, values url.Values) error {
			value.Store(values.Get("enabled") == "true")
			return nil
		}})
	}
	for name, action := range panel.Actions {
		mux.Handle("POST /dev/actions/"+name, action)
	}
	return mux
}

func (a Action) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	err := request.ParseForm()
	if err == nil {
		err = a.Run(request.Context(), request.Form)
	}
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	http.Redirect(writer, request, "/dev", http.StatusSeeOther)
}

func formatJSON(getRecords func() any) (string, error) {
	content, err := json.MarshalIndent(getRecords(), "", "  ")
	return string(content), err
}

func logWriteError(err error) {
	if err != nil {
		log.Printf("write /dev response: %v", err)
	}
}
