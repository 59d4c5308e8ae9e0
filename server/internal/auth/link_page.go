package auth

import (
	"bytes"
	_ "embed"
	"html/template"
)

//go:embed link_page.html
var linkPageSource string

var linkPage = template.Must(template.New("link_page").Parse(linkPageSource))

// RenderLinkPage returns the page that hands token to the app. It neither checks nor consumes
// token, because mail scanners follow links.
func RenderLinkPage(token string) (*bytes.Buffer, error) {
	var page bytes.Buffer
	return &page, linkPage.Execute(&page, token)
}
