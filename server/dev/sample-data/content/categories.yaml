# Fictional, model-labelled sample data. Not clinical advice.

moderator: helen
age: 899d
names:
  - Prescribing
  - Cardiology
  - Respiratory
  - Diabetes and endocrine
  - Mental health
  - Wound care
  - Renal
  - Dermatology
  - Palliative care
  - Older people
  - Musculoskeletal
  - Gastroenterology
