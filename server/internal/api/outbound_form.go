package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/fax"
)

const (
	maxAttachmentCount     = 10
	maxAttachmentMegabytes = 20
)

var errAttachmentsTooLarge = &apperror.Error{
	Code: apperror.CodeTooLarge, Field: "attachments",
	Message: fmt.Sprintf("Attachments can add up to %d MB at most.", maxAttachmentMegabytes),
}

// readOutboundForm decodes and validates an OutboundFaxForm. Files stay in memory, so that no
// fax content reaches the disk unencrypted.
func readOutboundForm(reader *multipart.Reader) (fax.OutboundForm, error) {
	var form fax.OutboundForm
	attachmentByteCount := 0
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the body was cut short.
			return form, validateStruct(form)
		}
		if err != nil {
			return form, describeUploadError(err)
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return form, describeUploadError(err)
		}
		if part.FormName() != "attachments" {
			if err := setFormField(&form, part.FormName(), content); err != nil {
				return form, apperror.NewInvalid(part.FormName(), "The request's "+part.FormName()+" isn't in the expected format.")
			}
			continue
		}
		form.Files = append(form.Files, document.Attachment{Name: decodeFileName(part.FileName()), Data: content})
		if len(form.Files) > maxAttachmentCount {
			return form, apperror.NewInvalid("attachments", fmt.Sprintf("A fax can have at most %d attachments.", maxAttachmentCount))
		}
		if attachmentByteCount += len(content); attachmentByteCount > maxAttachmentMegabytes<<20 {
			return form, errAttachmentsTooLarge
		}
	}
}

func setFormField(form *fax.OutboundForm, name string, content []byte) error {
	// Form encoders turn each line break into CRLF.
	text := strings.ReplaceAll(string(content), "\r\n", "\n")
	switch name {
	case "toNumber":
		form.ToNumber = text
	case "coverText":
		form.CoverText = &text
	case "recipientName":
		form.RecipientName = &text
	case "recipientOrganisation":
		form.RecipientOrganisation = &text
	case "replyToFaxId":
		form.ReplyToFaxID = new(uuid.UUID)
		return form.ReplyToFaxID.UnmarshalText(content)
	case "sourceFaxId":
		form.SourceFaxID = new(uuid.UUID)
		return form.SourceFaxID.UnmarshalText(content)
	case "seenVersion":
		return json.Unmarshal(content, &form.SeenVersion)
	case "sourcePages":
		return json.Unmarshal(content, &form.SourcePages)
	default:
		// Ignoring it could send a fax without a misnamed attachment.
		return errors.ErrUnsupported
	}
	return nil
}

// decodeFileName undoes the percent-encoding that React Native applies to file names.
func decodeFileName(name string) string {
	if decoded, err := url.PathUnescape(name); err == nil && utf8.ValidString(decoded) {
		return decoded
	}
	return name
}

func describeUploadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errAttachmentsTooLarge
	}
	return apperror.New(apperror.CodeMalformed, "The upload was incomplete, so nothing was sent.")
}
