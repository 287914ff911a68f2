# Fictional and model-labelled. `post` is the start of the title of the post that a record copies.
- user: tom
  age: 1h
  targetType: databank
  post: Starting gabapentin
  minutes: 30
  isParticipatory: true
  learning: A mistyped dose can survive a quick reread. I now check each figure against the source before I send advice.
  benefit: Fewer transcription errors in the renal dosing advice that I give to practices.
- user: tom
  age: 40d
  title: Anticoagulation service audit meeting
  minutes: 90
  isParticipatory: true
  learning: Most of our dosing errors came from using eGFR instead of creatinine clearance, mainly in people aged ≥ 80.
  benefit: Our review template now asks for a current weight.
- user: tom
  age: 52d
  title: E-learning on β-blockers in heart failure
  minutes: 45
  isParticipatory: false
  learning: How slowly to titrate, and which symptoms should pause an increase.
- user: grace
  age: 1h
  targetType: query
  post: Compression for a venous ulcer
  minutes: 30
  isParticipatory: true
  learning: When to ask for toe pressures, and who to refer first.
  benefit: I’ll add it to our leg ulcer assessment.
  codeTheme: practise_effectively
- user: grace
  age: 1h
  targetType: hub
  post: Chronic heart failure in adults
  minutes: 45
  isParticipatory: false
  learning: Which changes between reviews should prompt an earlier appointment.
  benefit: I can tell people what to watch for at home.
  codeTheme: prioritise_people
- user: grace
  age: 70d
  title: Regional wound care study day
  minutes: 420
  isParticipatory: true
  learning: Assessing wounds on darker skin tones, where redness is an unreliable sign.
  benefit: I now check temperature and texture at every skin assessment.
  codeTheme: preserve_safety
- user: grace
  age: 500d
  title: Safeguarding adults, level 3
  minutes: 390
  isParticipatory: true
  learning: How to raise a concern about self-neglect when the person has capacity.
  codeTheme: preserve_safety
- user: marcus
  age: 45d
  title: Inhaler technique refresher
  minutes: 60
  isParticipatory: false
  learning: Matching the device to the person’s inspiratory effort.
