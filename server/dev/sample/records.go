package sample

type patient struct{ name, birthDate string }

// The lengths of patients and studies are coprime, so that no two faxes have the same pair.
var patients = []patient{
	{"Marcus Bell", "03/14/1968"}, {"Elena Petrova", "11/02/1981"}, {"Samuel Ortiz", "07/29/1955"},
	{"Grace Nakamura", "01/18/1974"}, {"Daniel Whitfield", "09/06/1990"}, {"Amara Diallo", "05/23/1962"},
	{"Owen Gallagher", "12/11/1947"}, {"Mei-Lin Zhou", "04/08/1986"}, {"Rosa Delgado", "08/30/1959"},
	{"Henrik Voss", "02/25/1977"}, {"Nadia Haddad", "10/15/1993"},
}

type study struct{ name, procedureCode, indication, findings string }

var studies = []study{
	{
		"MRI lumbar spine, no contrast", "72148", "Low back pain for 8 weeks",
		"Mild disc space narrowing at L4-L5 and L5-S1. Vertebral heights and alignment are preserved. No fracture.",
	},
	{
		"MRI left knee, no contrast", "73721", "Pain and locking after a fall",
		"Small joint effusion. Mild narrowing of the medial compartment. No fracture or loose body.",
	},
	{
		"CT cervical spine, no contrast", "72125", "Neck pain with arm numbness",
		"Straightening of the normal curve. Small osteophytes at C5-C6. The soft tissues are unremarkable.",
	},
	{
		"MRI right shoulder, no contrast", "73221", "Weakness on lifting the arm",
		"Mild degenerative change of the acromioclavicular joint. No dislocation or calcification.",
	},
	{
		"Bone density scan (DXA)", "77080", "Follow-up of low bone mass",
		"Bone density is mildly reduced at the femoral neck. No vertebral compression is seen.",
	},
	{
		"CT right ankle, no contrast", "73700", "Swelling 6 weeks after a sprain",
		"Soft tissue swelling over the lateral malleolus. The ankle mortise is intact. No displaced fracture.",
	},
	{
		"X-ray both hips, 3 views", "73522", "Stiffness and pain on walking",
		"Moderate joint space narrowing on the right and mild on the left. The pelvic ring is intact.",
	},
}

type product struct {
	code, name string
	priceCents int
}

var products = []product{
	{"GL-204", "Nitrile gloves, medium, 200", 1890}, {"US-118", "Ultrasound gel, 5 L", 2475},
	{"GW-330", "Patient gowns, 50", 4200}, {"TP-021", "Table paper, 12 rolls", 3850},
	{"IV-522", "IV catheters, 22 G, 50", 6125}, {"EP-007", "Foam earplugs, 200 pairs", 2730},
	{"WP-160", "Disinfectant wipes, 160", 975}, {"SY-060", "Injector syringes, 20", 14800},
}
