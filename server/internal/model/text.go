package model

import "strings"

// TrimOptionalText returns text without surrounding white space, or nil if nothing remains.
func TrimOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// trimItems trims each of items and drops the blank ones. The result is never nil.
func trimItems(items []string) []string {
	trimmedItems := make([]string, 0, len(items))
	for _, item := range items {
		if trimmed := strings.TrimSpace(item); trimmed != "" {
			trimmedItems = append(trimmedItems, trimmed)
		}
	}
	return trimmedItems
}
