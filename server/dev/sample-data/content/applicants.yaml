# Fictional, model-labelled sample data. Not clinical advice.

- key: rosa
  age: 2d
  name: Rosa Whitlock
  login: pending
  emailConfirmed: false
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0118E'
  careSetting: primary
  specialty: District nursing

- key: owen
  age: 5h
  name: Owen Tregarthen
  email: owen.tregarthen@example.org
  profession: allied_health
  regulator: hcpc
  registrationNumber: 'PA990119'
  careSetting: both
  specialty: Paramedic practice

# Has warnings: the regulator does not fit the profession, and the number is Tom Okafor's.
- key: alex
  age: 50m
  name: Alex Brandt
  email: alex.brandt@example.org
  profession: doctor
  regulator: gphc
  registrationNumber: '9900103'
  careSetting: secondary
  specialty: Acute medicine
  emailConfirmed: false

- key: imogen
  age: 6d
  name: Imogen Farrell
  login: rejected
  profession: nurse
  regulator: nmc
  registrationNumber: '99Z0120'
  careSetting: secondary
  specialty: Emergency care
  rejection:
    moderator: amira
    delay: 1d
    reason: We could not find this number on the NMC register. Please check your PIN and resubmit.
