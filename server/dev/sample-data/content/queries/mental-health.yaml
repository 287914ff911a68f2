# Fictional, model-labelled sample data. Not clinical advice.

category: Mental health
queries:
  - title: Switching sertraline to mirtazapine in an older adult
    author: callum
    age: 2d
    careSetting: both
    conditionCodes: [F32, G47.0]
    body: >-
      Late seventies, little response to sertraline 100 mg after ten weeks, sleeping badly and off
      their food. Physical screen is normal and there are no thoughts of self-harm. We have agreed
      to try mirtazapine. How quickly would you cross over?
    replies:
      - author: amira
        delay: 4h
        body: >-
          I cross-taper cautiously over two to four weeks: halve the sertraline, start mirtazapine
          15 mg at night, then step the sertraline down as withdrawal symptoms allow. Warn about
          drowsiness, falls and signs of serotonin toxicity. Check sodium before and after, and
          review mood and risk within two weeks.
        endorsedBy: [helen, mei]
        acceptance: { delay: 41h }
      - author: helen
        delay: 9h
        body: >-
          Ask how they get to the toilet at night. A lamp and a clear route are worth sorting out
          before the first dose.
        endorsedBy: [daniel]

  - title: Pain relief for a knee flare in someone taking lithium
    author: daniel
    age: 30h
    careSetting: primary
    conditionCodes: [F31, M17]
    body: >-
      Seen in first contact clinic with an osteoarthritis flare. They are stable on lithium and
      were about to buy ibuprofen. I asked them to hold off until I had checked. Was that too
      cautious?
    replies:
      - author: tom
        delay: 2h
        body: >-
          Not at all. NSAIDs reduce lithium clearance and can cause toxicity within days, and
          occasional use is the hardest to monitor. Suggest paracetamol alongside your exercise
          plan, and involve the prescriber before any NSAID, gels included. Coarse tremor,
          vomiting, unsteadiness or confusion needs an urgent level.
        endorsedBy: [callum, mei, priya]
        acceptance: { delay: 26h }

  - title: Clozapine when a patient wants to stop smoking
    author: sian
    age: 13d
    careSetting: primary
    conditionCodes: [F20, F17]
    body: >-
      Twenty a day and keen to set a quit date next month. Clozapine comes from the hospital and I
      only spotted it in a letter. Who needs to know, and does nicotine replacement cover the
      interaction?
    replies:
      - author: callum
        delay: 2h
        body: >-
          Tell the clozapine clinic before they cut down. It is the smoke that induces the enzyme,
          so levels can climb within a week even on patches or a vape. The team will want a baseline
          level and a planned dose reduction. New drowsiness, constipation or a seizure needs urgent
          review.
        endorsedBy: [tom, mei, amira]
      - author: jo
        delay: 1d
        body: We offer a carbon monoxide reading at each visit. People like watching it fall.
