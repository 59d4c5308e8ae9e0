package sample

import "fmt"

var (
	recordsRequest    = template{"Request for records", writeRecordsRequest, []func(*document){writeRelease, writeRecordSchedule}}
	orderConfirmation = template{"Order confirmation", writeOrderConfirmation, []func(*document){writeDeliveryDetails, writePriceList}}
	providerAgreement = template{"Provider details: please sign and return", writeProviderAgreement, nil}
	patientLetter     = template{"Request for a copy of my images", writePatientLetter, nil}
	tonerOffer        = template{"Toner blowout", writeTonerOffer, nil}
	cruiseOffer       = template{"Staff cruise offer", writeCruiseOffer, nil}
)

func writeRecordsRequest(d *document) {
	d.writeParagraphs(d.formatDate(0), "Custodian of Records\n"+WorkspaceName+"\nBy fax: (415) 555-0100")
	d.writeHeading(d.Title + ": " + d.patient.name)
	d.writeParagraphs(
		"This firm represents "+d.patient.name+", born "+d.patient.birthDate+", in matter "+d.formatReference("AF")+
			". Our client's signed authorization is on the next page.",
		"Please send copies of the reports, images and billing statements listed in the attached schedule by "+
			d.formatDate(15)+". If your copying fee will exceed $75, call us before you begin.",
		"Please confirm by return fax that you have received this request.",
		"Yours sincerely,",
	)
	d.writeSignature(d.Sender.Name)
}

func writeRelease(d *document) {
	d.writeHeading("Authorization to release health information")
	d.writeFields([]field{
		d.getPatientField(), {"Released by", WorkspaceName}, {"Released to", d.Sender.Organisation}, {"Expires", d.formatDate(365)},
	})
	d.writeCheckboxes(0, "All imaging reports, images and bills", "Reports only", "Billing records only")
	d.writeParagraphs("I authorize the release of the records marked above. I may revoke this authorization in writing " +
		"at any time, except for records already released. My treatment does not depend on my signing it.")
	d.writeSignature(d.patient.name)
}

func writeRecordSchedule(d *document) {
	const rowCount = 18
	recordTypes := []string{"Radiology report", "Images on disc", "Referring order", "Itemized bill", "Consent form", "Screening form"}
	partIndex := d.pdf.PageNo() - 3
	d.writeHeading(fmt.Sprintf("Schedule of records, part %d", partIndex+1))
	rows := [][]string{{"Item", "Date of service", "Record", "Enclosed"}}
	for rowIndex := range rowCount {
		itemIndex := partIndex*rowCount + rowIndex
		serviceDate := d.formatDate(-30 - 41*(itemIndex/len(recordTypes)))
		rows = append(rows, []string{fmt.Sprint(itemIndex + 1), serviceDate, recordTypes[itemIndex%len(recordTypes)], "Yes / No"})
	}
	d.writeTable([]float64{0.12, 0.34, 0.36, 0.18}, rows)
}

func formatDollars(cents int) string {
	return fmt.Sprintf("$%d.%02d", cents/100, cents%100)
}

func writeOrderConfirmation(d *document) {
	d.writeHeading(d.Title)
	d.writeFields([]field{{"Ship to", frontDesk}, {"Order", d.formatReference("SO")}, {"Delivery", d.formatDate(4)}})
	rows := [][]string{{"Item", "Description", "Quantity", "Amount"}}
	totalCents := 0
	for _, productIndex := range d.random.Perm(len(products))[:5] {
		item, quantity := products[productIndex], 1+d.random.IntN(6)
		totalCents += quantity * item.priceCents
		rows = append(rows, []string{item.code, item.name, fmt.Sprint(quantity), formatDollars(quantity * item.priceCents)})
	}
	d.writeTable([]float64{0.16, 0.48, 0.18, 0.18}, append(rows, []string{"", "", "Total", formatDollars(totalCents)}))
	d.writeParagraphs("Thank you for your order. Please check the quantities and call me today if anything should change.")
	d.writeSignature(d.Sender.Name)
}

func writeDeliveryDetails(d *document) {
	d.writeHeading("Delivery and terms")
	d.writeFields([]field{{"Order", d.formatReference("SO")}, {"Delivery window", "8 AM to noon"}, {"Payment", "Net 30 days"}})
	d.writeSection("Shortages", "Count the cartons on arrival, and report any shortage or damage within five business days.")
	d.writeSection("Returns", "Unopened cartons may be returned within 30 days. Sterile items cannot be returned.")
	d.writeSignatureLine("Received by")
}

func writePriceList(d *document) {
	d.writeHeading("Your contract prices")
	rows := [][]string{{"Item", "Description", "Price"}}
	for _, item := range products {
		rows = append(rows, []string{item.code, item.name, formatDollars(item.priceCents)})
	}
	d.writeTable([]float64{0.2, 0.6, 0.2}, rows)
	d.writeParagraphs("These prices apply until " + d.formatDate(180) + ".")
}

func writeProviderAgreement(d *document) {
	d.writeHeading(d.Title)
	d.writeParagraphs("We are updating our provider directory. Please check these details, sign below, and fax this page to " +
		d.Sender.Name + " at (925) 555-0154 by " + d.formatDate(14) + ".")
	d.writeFields([]field{
		{"Provider", WorkspaceName}, {"Provider number", "RH-77310"}, {"Fax", "(415) 555-0100"},
		{"Services", "MRI, CT, ultrasound, X-ray, bone density"}, {"Hours", "Every day, 7 AM to 7 PM"},
	})
	d.writeCheckboxes(noneChecked, "These details are correct", "I have marked changes on this page")
	d.writeSignatureLine("Signature")
}

func writePatientLetter(d *document) {
	d.writeHeading(d.Title)
	d.writeParagraphs(
		"Dear "+WorkspaceName+",",
		"I had a scan of my shoulder with you on "+d.formatDate(-33)+". I am moving next month, and would like "+
			"the images on a disc for my new doctor.",
		"I am sending this from a copy shop, so please do not fax back. Call me at (650) 555-0134 when the disc is ready.",
		"Thank you,",
	)
	d.writeSignature(d.Sender.Name)
}

func writeTonerOffer(d *document) {
	d.pdf.Ln(20)
	d.writeHeadline("TONER BLOWOUT!!!", 48)
	d.writeHeadline(fmt.Sprintf("%d%% OFF", 50+10*d.random.IntN(3)), 110)
	d.writeHeadline("ALL BRANDS · THIS WEEK ONLY", 24)
	d.writeTable([]float64{0.5, 0.25, 0.25}, [][]string{
		{"Cartridge", "Was", "NOW"}, {"Black, high yield", "$129", "$39"}, {"Color, set of 3", "$289", "$89"},
	})
	d.writeOfferFooter()
}

func writeCruiseOffer(d *document) {
	d.pdf.Ln(20)
	d.writeHeadline("ATTENTION ALL STAFF", 36)
	d.writeHeadline("5-NIGHT BAHAMAS CRUISE", 52)
	d.writeHeadline("$199*", 120)
	d.writeHeadline("Meals included! Kids sail FREE!", 24)
	d.writeOfferFooter()
}

func (d *document) writeOfferFooter() {
	d.writeHeadline(d.Sender.address, 28)
	d.writeParagraphs("*Fees and conditions apply. Offer ends " + d.formatDate(5) + ". To be removed from this list, call and press 9.")
}
