// Package convert maps database values to API values.
package convert

// Slice applies toTarget to every element. The result is never nil, so it encodes as a JSON array.
func Slice[Source, Target any](sources []Source, toTarget func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = toTarget(source)
	}
	return targets
}

// ValueOrZero dereferences pointer, or returns the zero value for nil.
func ValueOrZero[Value any](pointer *Value) Value {
	if pointer == nil {
		var zero Value
		return zero
	}
	return *pointer
}
