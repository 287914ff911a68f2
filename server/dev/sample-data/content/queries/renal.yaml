# Fictional, model-labelled sample data. Not clinical advice.

category: Renal
queries:
  - title: Metformin dose when eGFR falls below 45
    author: sian
    age: 79d
    careSetting: primary
    conditionCodes: [E11, N18]
    body: >-
      Annual review shows eGFR 41, and 43 three months before. Taking metformin 1 g twice daily
      with an HbA1c of 54. Does it need to stop, or just come down?
    replies:
      - author: priya
        delay: 5h
        body: >-
          Bring it down to a total of 1 g a day, and stop at eGFR <30. Check renal function every
          three to six months and go over sick day rules. Send a urine ACR if there isn't a recent
          one, and consider an SGLT2 inhibitor for kidney protection.
        endorsedBy: [tom, mei, amira, nia]
        acceptance: { delay: 20h, bookmarkedBy: [amira, tom] }
      - author: mei
        delay: 8h
        body: Add a B12 if they have been on it for years, especially with anaemia or tingling feet.

  - title: How much of a creatinine rise is acceptable after starting ramipril?
    author: tom
    age: 790d
    careSetting: both
    conditionCodes: [I10, N18]
    body: >-
      Creatinine has gone from 104 to 122 ten days after starting 2.5 mg. Potassium is 4.9 and the
      patient is well. The lab has flagged it. Carry on or stop?
    replies:
      - author: priya
        delay: 3h
        body: >-
          That is about 17%. A creatinine rise under 30%, or an eGFR fall under 25%, is acceptable,
          so continue and repeat in one to two weeks before titrating. Beyond that, look for
          dehydration and NSAIDs, and reduce or stop if you find no other cause.
        endorsedBy: [helen, amira, mei]
        acceptance: { delay: 1d }

  - title: Starting gabapentin in stage 4 CKD
    author: amira
    age: 50h
    careSetting: primary
    conditionCodes: [N18]
    body: Painful diabetic neuropathy, eGFR 22. Where would you start?
    replies:
      - author: tom
        delay: 1h
        body: Start at 1000 mg at night, and review sedation before each increase.
        endorsedBy: [sian]
        reports:
          - reporter: priya
            delay: 44h
            reason: unsafe_advice
            note: This looks like ten times the usual dose.
          - { reporter: mei, delay: 45h, reason: unsafe_advice }
        acceptance:
          delay: 2h
          bookmarkedBy: [amira, helen]
          notice:
            kind: correction
            delay: 44h
            body: I mistyped the dose. It is 100 mg at night, not 1000 mg.
      - author: priya
        delay: 90m
        body: Warn about drowsiness and falls, and take extra care if they also use an opioid.
      - author: mei
        delay: 2h
        body: Check the dose against creatinine clearance rather than eGFR if they are frail.

  - title: Nitrofurantoin for cystitis with an eGFR of 25
    author: tom
    age: 40d
    careSetting: primary
    conditionCodes: [N18]
    body: Lower urinary symptoms and otherwise well, with a stable eGFR of 25. Is it still an option?
    replies:
      - author: mei
        delay: 2h
        body: A short course is acceptable at that level of renal function.
        acceptance:
          delay: 1h
          notice:
            kind: withdrawn
            delay: 2h
            body: >-
              I misread the eGFR as 52. Nitrofurantoin should not be used at 25, so choose another
              antibiotic from your local guidance.
