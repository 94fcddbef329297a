// Command bundle merges the per-feature contract files into one OpenAPI document.
// Every operation gets its file name as tag and the Problem response as default.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"
)

type object = map[string]any

type document struct {
	OpenAPI    string                       `yaml:"openapi"`
	Info       object                       `yaml:"info"`
	Security   []object                     `yaml:"security"`
	Paths      map[string]map[string]object `yaml:"paths"`
	Components map[string]object            `yaml:"components"`
}

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: bundle SOURCE_DIRECTORY OUTPUT_FILE")
	}
	if err := writeBundle(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func writeBundle(sourceDirectory, outputFile string) error {
	files, err := filepath.Glob(filepath.Join(sourceDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	bundle := document{
		OpenAPI:    "3.0.3",
		Info:       object{"title": "Madang API", "version": "1"},
		Security:   []object{{"bearer": []string{}}},
		Paths:      map[string]map[string]object{},
		Components: map[string]object{},
	}
	for _, file := range files {
		if err := mergeFile(&bundle, file); err != nil {
			return fmt.Errorf("%s: %w", file, err)
		}
	}
	output := bytes.NewBufferString("# Code generated from api/src. DO NOT EDIT.\n")
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputFile, output.Bytes(), 0o644)
}

func mergeFile(bundle *document, file string) error {
	content, err := os.ReadFile(file)
	if err != nil {
		return err
	}
	var part document
	if err := yaml.Unmarshal(content, &part); err != nil {
		return err
	}
	tag := strings.TrimSuffix(filepath.Base(file), ".yaml")
	for path, operations := range part.Paths {
		for method, operation := range operations {
			if err := addDefaults(operation, tag); err != nil {
				return fmt.Errorf("%s %s: %w", method, path, err)
			}
		}
		if bundle.Paths[path], err = mergeKeys(bundle.Paths[path], operations); err != nil {
			return fmt.Errorf("path %s: %w", path, err)
		}
	}
	for section, entries := range part.Components {
		if bundle.Components[section], err = mergeKeys(bundle.Components[section], entries); err != nil {
			return fmt.Errorf("components.%s: %w", section, err)
		}
	}
	return nil
}

func addDefaults(operation object, tag string) error {
	responses, ok := operation["responses"].(object)
	if !ok {
		return fmt.Errorf("responses of %v must be a map with quoted status codes", operation["operationId"])
	}
	responses["default"] = object{"$ref": "#/components/responses/Problem"}
	operation["tags"] = []string{tag}
	if access, _ := operation["x-access"].([]any); slices.Contains(access, "public") {
		operation["security"] = []object{}
	}
	return nil
}

func mergeKeys[V any](target, source map[string]V) (map[string]V, error) {
	if target == nil {
		return source, nil
	}
	for key, value := range source {
		if _, exists := target[key]; exists {
			return nil, fmt.Errorf("duplicate key %q", key)
		}
		target[key] = value
	}
	return target, nil
}
