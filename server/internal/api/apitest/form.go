package apitest

import (
	"bytes"
	"mime/multipart"

	"faxroom/server/internal/document"
)

// Fields are the text parts of a multipart form.
type Fields map[string]string

// BuildForm encodes the body of POST /outbound-faxes. Writing to a buffer cannot fail.
func BuildForm(fields Fields, attachments ...document.Attachment) RawBody {
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	for name, value := range fields {
		_ = writer.WriteField(name, value)
	}
	for _, attachment := range attachments {
		part, _ := writer.CreateFormFile("attachments", attachment.Name)
		_, _ = part.Write(attachment.Data)
	}
	_ = writer.Close()
	return RawBody{ContentType: writer.FormDataContentType(), Content: content.Bytes()}
}
