# Fictional, model-labelled sample data. Not clinical advice.

category: Cardiology
queries:
  - title: Apixaban 2.5 mg when only one dose reduction criterion is met
    author: tom
    age: 7h
    careSetting: both
    conditionCodes: [I48, R29.6]
    body: >-
      Our DOAC audit keeps finding people over 80 on the lower dose for AF with normal weight and
      creatinine clearance well above 30. The reason given is usually "falls". How do you approach
      the conversation about going back up to 5 mg twice daily?
    bookmarkedBy: [amira]
    replies:
      - author: marek
        delay: 2h
        body: >-
          Age alone doesn't qualify. It takes two of age 80 or over, weight 60 kg or less and
          creatinine 133 or more, or else a clearance of 15 to 29. I look for a documented bleed or
          a specialist decision first, and if there is none I explain that the lower dose may leave
          them underprotected.
        endorsedBy: [mei, priya]
      - author: helen
        delay: 380m
        body: >-
          I would treat the falls rather than trim the anticoagulant. Get a current weight and FBC,
          check lying and standing BP, and look for aspirin or an NSAID that nobody meant to
          continue.
        endorsedBy: [daniel]

  - title: Potassium 5.7 two weeks after starting spironolactone
    author: mei
    age: 9d
    careSetting: primary
    conditionCodes: [I50, E87.5]
    body: >-
      HFrEF on ramipril and bisoprolol, with spironolactone 25 mg added in clinic. K+ has gone from
      4.8 to 5.7, sample not haemolysed, creatinine unchanged, and they feel well. Reduce or stop?
    replies:
      - author: marek
        delay: 1h
        body: >-
          If they are well we halve the dose above 5.5 and stop at 6.0. Repeat within a few days.
        edit:
          delay: 15m
          body: >-
            If they are well we halve the dose above 5.5 and stop at 6.0. Repeat within three days
            and let the heart failure nurses know. Edited to add: they need same-day assessment
            with an ECG if they become unwell or it reaches 6.0.
        endorsedBy: [priya]
      - author: nia
        delay: 5h
        body: >-
          Ask about salt substitutes. People told to cut down on salt often switch to one made with
          potassium chloride and never think to mention it.
        endorsedBy: [priya, marek, tom, sian]

  - title: Ankle swelling on amlodipine 10 mg
    author: sian
    age: 96d
    careSetting: primary
    conditionCodes: [I10]
    body: >-
      Both ankles have been puffy since the dose went up from 5 mg. No breathlessness or calf pain,
      weight steady, urine dip clear. The patient is asking for water tablets. What works?
    replies:
      - author: eleanor
        delay: 3h
        body: >-
          It is dose related and diuretics do little for it. Once you are happy it isn't heart
          failure, go back to 5 mg and add a second agent, usually an ACE inhibitor or ARB with
          U&Es before and after. If the swelling persists, swap the amlodipine for another class.
        endorsedBy: [marek, mei, amira]
        acceptance: { delay: 1d }
