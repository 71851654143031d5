package main

import (
	"bytes"
	"embed"
	"mime/multipart"
)

//go:embed samples
var sampleFiles embed.FS

// newSampleUpload returns an upload form that holds samples/<fileName>.
func newSampleUpload(fileName string) (*multipart.Reader, error) {
	content, err := sampleFiles.ReadFile("samples/" + fileName)
	if err != nil {
		return nil, err
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	if err != nil {
		return nil, err
	}
	if _, err := part.Write(content); err != nil {
		return nil, err
	}
	return multipart.NewReader(&body, form.Boundary()), form.Close()
}
