# Fictional, model-labelled sample data. Not clinical advice.

- key: helen
  age: 900d
  name: Helen Ashworth
  email: helen.ashworth@example.org
  profession: doctor
  regulator: gmc
  registrationNumber: '9900101'
  careSetting: secondary
  specialty: Geriatric medicine
  subscribedCategories: [Older people, Prescribing, Diabetes and endocrine]
  promotion: { delay: 10m }
  recheck: { moderator: amira, delay: 730d }

- key: amira
  age: 880d
  name: Amira Rahman
  login: moderator
  profession: doctor
  regulator: gmc
  registrationNumber: '9900102'
  careSetting: primary
  specialty: General practice
  subscribedCategories: [Prescribing, Diabetes and endocrine, Renal]
  approval: { moderator: helen, delay: 5h }
  promotion: { delay: 30d }
  blocks: [{ user: marcus, age: 10d }]
  recheck: { moderator: helen, delay: 730d }

- key: tom
  age: 870d
  name: Tom Okafor
  login: member
  profession: pharmacist
  regulator: gphc
  registrationNumber: '9900103'
  careSetting: both
  specialty: Anticoagulation
  subscribedCategories: [Prescribing, Cardiology]
  approval: { moderator: helen, delay: 5h }
  blocks: [{ user: jo, age: 18h }]
  recheck: { moderator: helen, delay: 730d }

- key: priya
  age: 860d
  name: Priya Nadkarni
  email: priya.nadkarni@example.org
  profession: doctor
  regulator: gmc
  registrationNumber: '9900104'
  careSetting: secondary
  specialty: Renal medicine
  subscribedCategories: [Renal, Diabetes and endocrine]
  approval: { moderator: helen, delay: 5h }
  recheck: { moderator: amira, delay: 730d }

- key: sian
  age: 840d
  name: Siân Morgan
  email: sian.morgan@example.org
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0105W'
  careSetting: primary
  specialty: Respiratory
  subscribedCategories: [Respiratory]
  approval: { moderator: amira, delay: 1d }
  recheck: { moderator: helen, delay: 730d }

- key: mei
  age: 830d
  name: Mei-Ling Harcourt
  email: mei-ling.harcourt@example.org
  profession: pharmacist
  regulator: gphc
  registrationNumber: '9900106'
  careSetting: primary
  specialty: Medicines optimisation
  subscribedCategories: [Prescribing, Renal, Diabetes and endocrine, Dermatology]
  approval: { moderator: amira, delay: 1d }
  recheck: { moderator: amira, delay: 730d }

- key: fiona
  age: 610d
  name: Fiona Dalgleish
  email: fiona.dalgleish@example.org
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0107S'
  careSetting: both
  specialty: Palliative care
  subscribedCategories: [Palliative care]
  approval: { moderator: helen, delay: 5h }

- key: marek
  age: 540d
  name: Marek Zielinski
  email: marek.zielinski@example.org
  profession: doctor
  regulator: gmc
  registrationNumber: '9900108'
  careSetting: secondary
  specialty: Cardiology
  subscribedCategories: [Cardiology]
  approval: { moderator: amira, delay: 1d }

- key: grace
  age: 420d
  name: Grace Adeyemi
  login: nurse
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0109E'
  careSetting: primary
  specialty: Tissue viability
  subscribedCategories: [Wound care, Dermatology]
  approval: { moderator: helen, delay: 5h }

- key: callum
  age: 365d
  name: Callum Devlin
  email: callum.devlin@example.org
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0110N'
  careSetting: both
  specialty: Mental health
  subscribedCategories: [Mental health]
  approval: { moderator: amira, delay: 1d }

- key: daniel
  age: 290d
  name: Daniel Kerr
  email: daniel.kerr@example.org
  profession: allied_health
  regulator: hcpc
  registrationNumber: 'PH990111'
  careSetting: both
  specialty: Physiotherapy
  subscribedCategories: [Musculoskeletal]
  approval: { moderator: amira, delay: 1d }

- key: nia
  age: 210d
  name: Nia Castellano
  verifiedName: Nia Bevan
  email: nia.castellano@example.org
  profession: allied_health
  regulator: hcpc
  registrationNumber: 'DT990112'
  careSetting: secondary
  specialty: Dietetics
  subscribedCategories: [Gastroenterology, Diabetes and endocrine]
  approval: { moderator: helen, delay: 5h }

- key: yusuf
  age: 150d
  name: Yusuf Demir
  email: yusuf.demir@example.org
  profession: doctor
  regulator: gmc
  registrationNumber: '9900113'
  careSetting: secondary
  specialty: Foundation training
  approval: { moderator: amira, delay: 1d }

- key: hannah
  age: 75d
  name: Hannah Pryce
  email: hannah.pryce@example.org
  profession: other
  regulator: other
  registrationNumber: '990114'
  careSetting: primary
  specialty: Dentistry
  regulatorName: General Dental Council
  approval: { moderator: amira, delay: 1d }

- key: jo
  age: 21d
  name: Jo Lewis
  email: jo.lewis@example.org
  profession: other
  regulator: hcpc
  registrationNumber: 'CS990115'
  careSetting: secondary
  specialty: Respiratory
  approval: { moderator: helen, delay: 5h }

# The former member.
- key: eleanor
  age: 835d
  name: Eleanor Voss
  email: eleanor.voss@example.org
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0116E'
  careSetting: primary
  specialty: Advanced practice
  approval: { moderator: helen, delay: 5h }
  isDeleted: true

- key: marcus
  age: 60d
  name: Marcus Thorne
  login: suspended
  profession: pharmacist
  regulator: gphc
  registrationNumber: '9900117'
  careSetting: primary
  specialty: Community pharmacy
  approval: { moderator: helen, delay: 5h }
  suspension:
    moderator: amira
    delay: 52d
    reason: Repeated advertising of a private service in replies, after a warning.
