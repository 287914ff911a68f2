# Fictional, model-labelled sample data. Not clinical advice.

- title: 'About this sample community: everything here is fictional'
  author: amira
  age: 4h
  type: other
  therapeuticArea: other
  summary: >-
    The members, patients, queries, replies and local audits here are fictional sample data for
    developing Conferwell. The text is model-labelled: a language model wrote it, and no clinician
    has reviewed it. It is not clinical advice. Links lead to real organisations, which have no
    connection with these posts.

- title: 'Chronic heart failure in adults: diagnosis and management'
  author: amira
  age: 2d
  type: guideline
  therapeuticArea: cardiology
  url: https://www.nice.org.uk/guidance/ng106
  summary: >-
    The NICE guideline, from NT-proBNP and how quickly to refer through to drug treatment,
    monitoring and rehabilitation. I keep it open during medication reviews for anyone whose
    treatment has not changed in a few years.
  bookmarkedBy: [tom]

- title: Breathing exercises that everyone should know about
  author: jo
  age: 5d
  type: other
  therapeuticArea: respiratory
  url: https://example.org/breathing-course
  summary: >-
    An introduction to the breathing routine that I teach. The first session is free, and
    colleagues who refer patients get a reduced rate on the full course.
  reports:
    - reporter: daniel
      delay: 2d
      reason: advertising
      note: This is a booking page for the poster's own paid course, with a reward for referrals.

- title: 'Asthma: the joint BTS, NICE and SIGN guideline'
  author: sian
  age: 9d
  type: guideline
  therapeuticArea: respiratory
  url: https://www.nice.org.uk/guidance/ng245
  summary: >-
    Covers the order of objective tests and the move away from a short-acting reliever on its own,
    towards inhaled steroid with formoterol from age 12. Read it before you update your annual
    review template.
  bookmarkedBy: [amira]

- title: Dapagliflozin in heart failure with reduced ejection fraction
  author: tom
  age: 21d
  type: clinical_study
  therapeuticArea: cardiology
  url: https://www.nejm.org/doi/full/10.1056/NEJMoa1911303
  summary: >-
    DAPA-HF compared dapagliflozin with placebo on top of usual treatment, in people with and
    without diabetes. A good journal club paper: read the exclusion criteria and ask how many of
    your own patients would have been enrolled.
  bookmarkedBy: [amira]

- title: 'Home blood pressure monitoring: what our practice audit found'
  author: sian
  age: 30d
  type: research
  therapeuticArea: cardiology
  summary: >-
    A fictional audit of 120 home diaries. Only half had enough readings to average, and the wrong
    cuff size was common. After we added a five-minute demonstration and a reminder text, four in
    five came back complete.

- title: A five-step approach to the ECG for newly registered staff
  author: eleanor
  age: 42d
  type: other
  therapeuticArea: cardiology
  summary: |-
    Look at the patient before the trace, and get help at once if they are unwell.

    1. Check the calibration and lead placement.
    2. Work out the rate.
    3. Decide whether it is regular, with a P wave before each QRS.
    4. Measure the PR, QRS and QT intervals.
    5. Compare the ST segments and T waves with an old ECG.

- title: Scottish Palliative Care Guidelines
  author: fiona
  age: 58d
  type: guideline
  therapeuticArea: palliative_care
  url: https://rightdecisions.scot.nhs.uk/scottish-palliative-care-guidelines/
  summary: >-
    Symptom control, anticipatory prescribing and syringe pump compatibility, in pages that read
    well on a phone. Conversion ratios differ a little between regions, so check your own formulary.
  bookmarkedBy: [tom]

- title: Getting Parkinson's medicines given on time on an acute ward
  author: helen
  age: 74d
  type: research
  therapeuticArea: older_people
  summary: >-
    A fictional improvement project over three cycles. Posters changed nothing. Prescribing the
    patient's own times instead of drug round times helped most, followed by keeping dispersible
    levodopa in the emergency cupboard.

- title: 'STOP-ACEi: renin-angiotensin inhibitors in advanced kidney disease'
  author: priya
  age: 101d
  type: clinical_study
  therapeuticArea: renal_urology
  url: https://www.nejm.org/doi/full/10.1056/NEJMoa2210639
  summary: >-
    A UK trial that randomised people with advanced, progressive CKD to stop or continue their ACE
    inhibitor or ARB, with eGFR at three years as the main outcome. Useful reading before you stop
    one because of a low eGFR alone.

- title: National Wound Care Strategy recommendations for the lower limb
  author: grace
  age: 133d
  type: guideline
  therapeuticArea: dermatology
  url: https://www.nationalwoundcarestrategy.net/
  summary: >-
    Sets out red flags, immediate care, assessment and referral for leg and foot wounds. We use it
    in the induction of every new community nurse.

- title: Do patients remember sick day rules? A telephone survey
  author: mei
  age: 165d
  type: research
  therapeuticArea: diabetes_endocrinology
  summary: >-
    A fictional survey of 60 people taking metformin or an SGLT2 inhibitor. Most remembered being
    given a leaflet, but few could say which tablets to pause. We now write their own medicines on
    the card and ask them to explain it back.
