package model

// MapSlice returns convert's result for each of items. The result is never nil, so it encodes as a
// JSON array.
func MapSlice[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}
