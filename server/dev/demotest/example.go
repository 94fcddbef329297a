package demotest

import (
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// exampleStrings are tried in order against a schema's pattern and length.
var exampleStrings = []string{
	"101", "2027-02", "09:00", "010-0000-0000", "someone@example.test", "12345678", "12가3456", "https://shop.example.test/deal",
	"/media/" + uuid.Nil.String() + ".jpg", strings.Repeat("a", 32), "1", uuid.Nil.String() + ".jpg",
}

// buildExample returns a value that the schema's own keywords accept. Objects get their required properties.
func buildExample(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case len(schema.AllOf) > 0:
		return buildExample(schema.AllOf[0].Value)
	case schema.Type.Is("object"):
		object := map[string]any{}
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			if slices.Contains(schema.Required, name) {
				object[name] = buildNamedExample(name, schema.Properties[name].Value)
			}
		}
		return object
	case schema.Type.Is("array"):
		return slices.Repeat([]any{buildExample(schema.Items.Value)}, int(schema.MinItems))
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		if schema.Min != nil {
			return *schema.Min
		}
		return 1
	default:
		return buildStringExample(schema)
	}
}

func buildStringExample(schema *openapi3.Schema) string {
	switch schema.Format {
	case "uuid":
		return uuid.NewString()
	case "date":
		return "2027-03-20"
	case "date-time":
		return "2027-03-20T01:00:00Z"
	}
	pattern := regexp.MustCompile(schema.Pattern)
	for _, candidate := range exampleStrings {
		if pattern.MatchString(candidate) && uint64(len(candidate)) >= schema.MinLength {
			return candidate
		}
	}
	return "a"
}

// buildNamedExample knows the few fields whose rules the contract cannot express.
func buildNamedExample(name string, schema *openapi3.Schema) any {
	if example, ok := map[string]string{"plate": "12가3456", "method": "manual"}[name]; ok {
		return example
	}
	return buildExample(schema)
}
