package sample

import "fmt"

const frontDesk = WorkspaceName + ", front desk"

var (
	referral           = template{"Referral request", writeReferral, []func(*document){writeStudyDetails, writeEarlierReport, writeVisitNote}}
	imagingOrder       = template{"Imaging order", writeImagingOrder, []func(*document){writeEarlierReport, writeVisitNote}}
	labResults         = template{"Laboratory report", writeLabResults, []func(*document){writeBloodCount}}
	refillRequest      = template{"Refill request", writeRefillRequest, []func(*document){writeDispensingHistory}}
	priorAuthorization = template{"Prior authorization approved", writePriorAuthorization, []func(*document){writeStudyDetails, writeClaimInstructions}}
)

func (d *document) getPatientField() field {
	return field{"Patient", d.patient.name + ", born " + d.patient.birthDate}
}

func writeReferral(d *document) {
	d.writeHeading(d.Title)
	d.writeFields([]field{
		{"To", frontDesk}, {"Date", d.formatDate(0)}, {"Reference", d.formatReference("R")},
		d.getPatientField(), {"Priority", "Routine, within 10 days"},
	})
	d.writeParagraphs(
		"Please schedule the study described on the next page and confirm the appointment by return fax. "+
			"The patient prefers a morning appointment.",
		"If any page is missing or hard to read, call our office and we will send it again. "+
			"Thank you for your help with this request.",
	)
	d.writeSignature(d.Sender.Name)
	d.writeSignatureLine("Received by")
}

func writeStudyDetails(d *document) {
	d.writeHeading("Study details")
	d.writeFields([]field{
		d.getPatientField(), {"Study", d.study.name}, {"Procedure code", d.study.procedureCode},
		{"Indication", d.study.indication}, {"Insurance", insurer.Organisation}, {"Authorization", d.formatReference("PA")},
	})
	d.writeSection("Safety screening", "The patient was asked about each item. A cross means yes.")
	d.writeCheckboxes(d.reference%4+2, "Pacemaker or implanted device", "Allergy to contrast",
		"Claustrophobia", "Needs help with mobility", "Needs an interpreter", "None of these")
}

func writeImagingOrder(d *document) {
	d.writeHeading(d.Title)
	d.writeFields([]field{{"To", frontDesk}, {"Date", d.formatDate(0)}, d.getPatientField()})
	d.writeTable([]float64{0.15, 0.45, 0.4}, [][]string{
		{"Code", "Study", "Indication"}, {d.study.procedureCode, d.study.name, d.study.indication},
	})
	d.writeCheckboxes(d.reference%3, "Routine", "Urgent, within 48 hours", "Call us with the result")
	d.writeParagraphs("Please call the patient to book, and fax the report to us before the follow-up visit on " + d.formatDate(21) + ".")
	d.writeSignature(d.Sender.Name)
}

func writeEarlierReport(d *document) {
	d.writeHeading("Earlier radiology report")
	d.writeFields([]field{d.getPatientField(), {"Examined", d.formatDate(-45)}})
	d.writeSection("History", d.study.indication+".")
	d.writeSection("Comparison", "No earlier study is available.")
	d.writeSection("Findings", d.study.findings)
	d.writeSection("Impression", "No acute abnormality. Further imaging is advised if the symptoms persist.")
	d.writeSignature("Alan Prescott")
}

func writeVisitNote(d *document) {
	d.writeHeading("Visit note, " + d.formatDate(-7*(d.pdf.PageNo()-2)))
	d.writeTable([]float64{0.25, 0.25, 0.25, 0.25}, [][]string{
		{"Blood pressure", "Pulse", "Temperature", "Pain score"},
		{fmt.Sprintf("%d/%d", 112+d.random.IntN(25), 70+d.random.IntN(15)), fmt.Sprint(62 + d.random.IntN(20)), "98.4 F", fmt.Sprintf("%d of 10", 3+d.random.IntN(4))},
	})
	d.writeSection("Complaint", d.patient.name+" was seen again. "+d.study.indication+". Symptoms are worse at the end of the day.")
	d.writeSection("Examination", "Range of motion is reduced, with local tenderness. Reflexes and pulses are normal.")
	d.writeSection("Plan", "Continue physical therapy twice a week. If there is no improvement: "+d.study.name+".")
	d.writeSignature(d.Sender.Name)
}

var labColumnFractions = []float64{0.36, 0.16, 0.26, 0.22}

func writeLabResults(d *document) {
	d.writeHeading(d.Title)
	d.writeFields([]field{{"To", frontDesk}, d.getPatientField(), {"Collected", d.formatDate(-1)}, {"Specimen", d.formatReference("S")}})
	d.writeTable(labColumnFractions, [][]string{
		{"Test", "Result", "Range", "Unit"},
		{"Creatinine", fmt.Sprintf("0.%d", 72+d.random.IntN(27)), "0.60-1.30", "mg/dL"},
		{"eGFR", fmt.Sprint(74 + d.random.IntN(25)), "over 60", "mL/min"},
		{"Urea nitrogen", fmt.Sprint(9 + d.random.IntN(10)), "7-20", "mg/dL"},
		{"Sodium", fmt.Sprint(137 + d.random.IntN(6)), "135-145", "mmol/L"},
		{"Potassium", fmt.Sprintf("4.%d", d.random.IntN(8)), "3.5-5.1", "mmol/L"},
		{"Glucose", fmt.Sprintf("%d H", 102+d.random.IntN(12)), "70-99", "mg/dL"},
	})
	d.writeParagraphs("Final report. Kidney function was tested before a contrast study. H marks a result above its range.")
	d.writeSignature(d.Sender.Name)
}

func writeBloodCount(d *document) {
	d.writeHeading("Complete blood count")
	d.writeFields([]field{d.getPatientField(), {"Specimen", d.formatReference("S")}})
	d.writeTable(labColumnFractions, [][]string{
		{"Test", "Result", "Range", "Unit"},
		{"White cells", fmt.Sprintf("6.%d", d.random.IntN(10)), "4.0-11.0", "K/uL"},
		{"Hemoglobin", fmt.Sprintf("13.%d", d.random.IntN(10)), "12.0-17.0", "g/dL"},
		{"Hematocrit", fmt.Sprint(39 + d.random.IntN(5)), "36-50", "%"},
		{"Platelets", fmt.Sprint(190 + d.random.IntN(120)), "150-400", "K/uL"},
	})
	d.writeParagraphs("End of report.")
}

const medication = "Prednisone 50 mg, 3 tablets"

func writeRefillRequest(d *document) {
	d.writeHeading(d.Title)
	d.writeFields([]field{
		{"To", frontDesk}, {"Date", d.formatDate(0)}, d.getPatientField(),
		{"Prescription", d.formatReference("RX")}, {"Medication", medication},
	})
	d.writeParagraphs("The patient has another contrast study on " + d.formatDate(9) + " and has no refills left for the " +
		"premedication. Please mark one box, sign, and fax this page back to " + d.Sender.Name + ".")
	d.writeCheckboxes(noneChecked, "Approved as written", "Approved with the changes noted", "Not approved: the patient should call")
	d.writeSignatureLine("Prescriber")
}

func writeDispensingHistory(d *document) {
	d.writeHeading("Dispensing history")
	d.writeFields([]field{d.getPatientField(), {"Allergies", "Iodinated contrast (hives)"}})
	rows := [][]string{{"Filled", "Medication", "Refills left"}}
	for index := range 3 {
		rows = append(rows, []string{d.formatDate(-95 - 180*index), medication, fmt.Sprint(index)})
	}
	d.writeTable([]float64{0.32, 0.48, 0.2}, rows)
	d.writeSignature(d.Sender.Name)
}

func writePriorAuthorization(d *document) {
	d.writeHeading(d.Title)
	d.writeParagraphs("To " + WorkspaceName + ": we have reviewed the request below and found the service medically necessary.")
	d.writeFields([]field{
		d.getPatientField(), {"Authorization", d.formatReference("PA")}, {"Service", d.study.name},
		{"Valid from", d.formatDate(0)}, {"Valid until", d.formatDate(60)},
	})
	d.writeParagraphs("Quote the authorization number on your claim. Approval is not a guarantee of payment, " +
		"which depends on the member's coverage on the date of service.")
	d.writeSignature(d.Sender.Name)
}

func writeClaimInstructions(d *document) {
	d.writeHeading("How to claim")
	d.writeSection("Deadline", "Submit the claim within 90 days of the date of service, with the signed report.")
	d.writeSection("Changes", "If the radiologist changes the study or adds contrast, call the provider line within two business days.")
	d.writeSection("Appeals", "A provider or member may appeal a decision in writing within 180 days.")
}
