# Fictional, model-labelled sample data. Not clinical advice.

category: Older people
queries:
  - title: Parkinson's medicines when a patient is nil by mouth
    author: yusuf
    age: 3d
    careSetting: secondary
    conditionCodes: [G20, R13]
    body: >-
      Admitted with aspiration pneumonia and nil by mouth until a swallow assessment. Usually takes
      co-careldopa four times a day. What is the safest way to cover it?
    edit:
      delay: 30m
      body: >-
        Admitted with aspiration pneumonia and nil by mouth until a swallow assessment. Usually
        takes co-careldopa four times a day. What is the safest way to cover it? Update: it is the
        immediate-release form, and no doses have been missed so far.
    bookmarkedBy: [tom]
    replies:
      - author: helen
        delay: 15m
        body: Any delirium, dementia or hallucinations? And would they tolerate an NG tube?
      - author: yusuf
        delay: 35m
        body: Mild delirium, 4AT is 5. The nurses think a tube would be tolerated.
      - author: helen
        delay: 45m
        body: >-
          Then I would use the tube, with an equivalent dose of dispersible levodopa at the usual
          times. A rotigotine patch is the fallback but can worsen delirium. These doses are time
          critical, so ring the on-call pharmacist now for the conversion, and tell the Parkinson's
          team.
        endorsedBy: [tom, mei, fiona, daniel]
      - author: tom
        delay: 70m
        body: >-
          Check the as-required side of the chart for haloperidol, metoclopramide and
          prochlorperazine, and take them off.
        endorsedBy: [helen, callum]
      - author: nia
        delay: 14h
        body: >-
          Refer to us if a feed is started. Protein can reduce levodopa absorption, and we can plan
          the breaks around the doses.

  - title: Positive urine dipstick in a care home resident with no symptoms
    author: eleanor
    age: 170d
    careSetting: primary
    conditionCodes: [N39, F03]
    body: >-
      One of our homes dips any urine that smells strong and then rings for antibiotics. Today's
      resident is afebrile, eating well and their usual self. What do you tell the staff?
    replies:
      - author: helen
        delay: 7h
        body: >-
          No antibiotics, and no dipsticks to diagnose UTI over 65. Bacteria in the urine are common
          at this age and treating them without symptoms does harm. Encourage fluids, and ask staff
          to report dysuria, new incontinence, fever, pain or new confusion, which need a proper
          assessment that includes sepsis.
        endorsedBy: [amira, mei, priya, grace]
        acceptance: { delay: 1d }

  - title: Postural drop limiting rehab after a hip fracture
    author: daniel
    age: 6d
    careSetting: both
    conditionCodes: [I95.1, R29.6]
    body: >-
      Systolic falls by 30 on standing at most morning sessions. Medicines have been reviewed, Hb is
      stable and fluid intake is good. Has anyone had success with abdominal binders or
      counter-pressure manoeuvres before the team considers drug treatment?
