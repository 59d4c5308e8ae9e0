package api

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/url"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"faxroom/server/internal/apperror"
	"faxroom/server/internal/document"
	"faxroom/server/internal/fax"
)

const (
	maxAttachmentCount = 10
	maxFileNameLength  = 255
)

// readOutboundForm decodes and validates an OutboundFaxForm. Files stay in memory, so that no
// fax content reaches the disk unencrypted.
func readOutboundForm(reader *multipart.Reader) (fax.OutboundForm, error) {
	var form fax.OutboundForm
	attachmentByteCount, seenFields := 0, map[string]bool{}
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
		if name := part.FormName(); name != "attachments" {
			if seenFields[name] {
				return form, apperror.NewInvalid(name, "The request has more than one "+name+".")
			}
			seenFields[name] = true
			if err := setFormField(&form, name, content); err != nil {
				return form, err
			}
			continue
		}
		form.Files = append(form.Files, document.Attachment{Name: cleanFileName(part.FileName(), len(form.Files)+1), Data: content})
		if len(form.Files) > maxAttachmentCount {
			return form, apperror.NewInvalid("attachments", fmt.Sprintf("A fax can have at most %d attachments.", maxAttachmentCount))
		}
		if attachmentByteCount += len(content); attachmentByteCount > maxAttachmentMegabytes<<20 {
			return form, errUploadTooLarge
		}
	}
}

// setFormField treats an empty value as an absent one, as HTML forms do.
func setFormField(form *fax.OutboundForm, name string, content []byte) (err error) {
	if len(content) == 0 {
		return nil
	}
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
		err = form.ReplyToFaxID.UnmarshalText(content)
	case "sourceFaxId":
		form.SourceFaxID = new(uuid.UUID)
		err = form.SourceFaxID.UnmarshalText(content)
	case "seenVersion":
		err = json.Unmarshal(content, &form.SeenVersion)
	case "sourcePages":
		err = json.Unmarshal(content, &form.SourcePages)
	default:
		// Ignoring it could send a fax without a misnamed attachment.
		return apperror.NewInvalid(name, "A fax has no field named "+name+". Files go in attachments.")
	}
	if err != nil {
		return apperror.NewInvalid(name, "The request's "+name+" isn't in the expected format.")
	}
	return nil
}

// cleanFileName returns a name that can be stored and shown on one line. It undoes the
// percent-encoding that React Native applies, and numbers an attachment without a name.
func cleanFileName(name string, attachmentNumber int) string {
	if decoded, err := url.PathUnescape(name); err == nil && utf8.ValidString(decoded) {
		name = decoded
	}
	// The conversion replaces invalid UTF-8 with U+FFFD.
	characters := slices.DeleteFunc([]rune(name), func(character rune) bool {
		return unicode.In(character, unicode.Cc, unicode.Bidi_Control)
	})
	name = strings.TrimSpace(string(characters[:min(len(characters), maxFileNameLength)]))
	return cmp.Or(name, fmt.Sprintf("Attachment %d", attachmentNumber))
}

func describeUploadError(err error) error {
	if refusal := getSizeRefusal(err); refusal != nil {
		return refusal
	}
	return apperror.New(apperror.CodeMalformed, "The upload was incomplete, so nothing was sent.")
}
