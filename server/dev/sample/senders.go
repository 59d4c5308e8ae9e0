package sample

// Sender is the party that a fax came from.
type Sender struct {
	// CallerID is in E.164, or "anonymous".
	CallerID     string
	StationID    string
	Name         string
	Organisation string

	address    string
	letterhead letterheadStyle
	font       string
}

// The app's fake address book has the first six.
var (
	clinic = Sender{
		CallerID: "+14155550142", StationID: "HARBOR FAMILY CLINIC", Name: "Imani Okafor", Organisation: "Harbor Family Clinic",
		address: "410 Wharf Street, Suite 2 · Tel (415) 555-0141", letterhead: letterheadPlain, font: fontSerif,
	}
	pharmacy = Sender{
		CallerID: "+14155550163", StationID: "BAYSIDE PHARMACY", Name: "Luis Ferreira", Organisation: "Bayside Pharmacy",
		address: "88 Marina Boulevard, San Francisco · Tel (415) 555-0162", letterhead: letterheadEmblem, font: fontSans,
	}
	lawFirm = Sender{
		CallerID: "+15105550119", StationID: "ALDER FINCH LEGAL", Name: "Greta Lindqvist", Organisation: "Alder & Finch Legal",
		address: "1900 Lakeshore Plaza, 14th Floor, Oakland · Tel (510) 555-0118", letterhead: letterheadCentered, font: fontSerif,
	}
	supplier = Sender{
		CallerID: "+16505550188", StationID: "SUMMIT MED SUPPLY", Name: "Tom Becker", Organisation: "Summit Medical Supply",
		address: "2750 Foundry Road, San Carlos · Tel (650) 555-0187", letterhead: letterheadBoxed, font: fontSans,
	}
	orthopedist = Sender{
		CallerID: "+14085550126", StationID: "PACIFIC ORTHOPEDICS", Name: "Priya Raman", Organisation: "Pacific Orthopedics",
		address: "61 Orchard Parkway, San Jose · Tel (408) 555-0125", letterhead: letterheadEmblem, font: fontSerif,
	}
	insurer = Sender{
		CallerID: "+19255550154", StationID: "REDWOOD HEALTH PLAN", Name: "Noah Feldman", Organisation: "Redwood Health Plan",
		address: "PO Box 4410, Walnut Creek · Provider line (925) 555-0153", letterhead: letterheadBanner, font: fontSans,
	}
	laboratory = Sender{
		CallerID: "+16285550177", StationID: "PACIFIC LABS", Name: "Helen Marsh", Organisation: "Pacific Labs",
		address: "300 Mission Rock Way, San Francisco · Tel (628) 555-0176", letterhead: letterheadBanner, font: fontMono,
	}
	tonerSeller = Sender{
		CallerID: "+18005550199", StationID: "TONER DEALS", Name: "Sales desk", Organisation: "Toner Deals Direct",
		address: "Call toll-free 1-800-555-0199", letterhead: letterheadBanner, font: fontSans,
	}
	cruiseSeller = Sender{
		CallerID: "+18885550111", StationID: "SUNNY GETAWAYS", Name: "Reservations", Organisation: "Sunny Getaways",
		address: "Call toll-free 1-888-555-0111", letterhead: letterheadBoxed, font: fontSans,
	}
	anonymousCaller = Sender{
		CallerID: "anonymous", StationID: "COPY CENTER 12", Name: "Walter Brandt", Organisation: "Walter Brandt",
		address: "27 Juniper Lane, Daly City · Tel (650) 555-0134", letterhead: letterheadPlain, font: fontMono,
	}
)
