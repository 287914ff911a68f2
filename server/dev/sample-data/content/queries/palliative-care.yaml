# Fictional, model-labelled sample data. Not clinical advice.

category: Palliative care
queries:
  - title: Converting oral morphine to a syringe driver
    author: yusuf
    age: 36d
    careSetting: secondary
    conditionCodes: [Z51.5, R52]
    body: >-
      Comfortable on modified-release morphine 30 mg twice daily with no extra doses, but no longer
      able to swallow. Renal function is normal. This is my first driver. Could someone talk me
      through the calculation?
    replies:
      - author: fiona
        delay: 20m
        body: |-
          Add up the last 24 hours of oral morphine, then halve it:

          60 mg by mouth = 30 mg subcutaneously over 24 hours.
          Breakthrough is up to a sixth of that, so 5 mg subcutaneously.

          Cross off the tablets, follow your local guideline on when to start after the last one, and have a pharmacist or senior check the sums. Review daily.
        endorsedBy: [tom, mei, helen, amira]
        acceptance: { delay: 5h, bookmarkedBy: [amira] }
      - author: priya
        delay: 2h
        body: >-
          If renal function falls, or you see twitching or unexpected drowsiness, ask the palliative
          team about a different opioid.

  - title: Noisy secretions in the last days of life
    author: grace
    age: 22d
    careSetting: primary
    conditionCodes: [Z51.5]
    body: >-
      I am doing some district nursing shifts again. When a patient is unconscious and looks
      settled but the sound upsets the family, do you give glycopyrronium early or try other things
      first?
    replies:
      - author: fiona
        delay: 4h
        body: >-
          Start with repositioning, mouth care and explaining that the noise is unlikely to be
          troubling the patient. If you try the prescribed antimuscarinic, review it at least every
          12 hours and stop if it only causes a dry mouth or retention. Avoid deep suction.
        endorsedBy: [helen]
