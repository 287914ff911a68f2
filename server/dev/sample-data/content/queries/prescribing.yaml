# Fictional, model-labelled sample data. Not clinical advice.

category: Prescribing
queries:
  - title: Warfarin and clarithromycin
    author: amira
    age: 3d
    careSetting: primary
    conditionCodes: [I48, J18]
    body: >-
      Adult on warfarin for AF with a stable INR, allergic to penicillin, now has a chest
      infection. How closely would you monitor?
    replies:
      - author: tom
        delay: 35m
        body: >-
          Clarithromycin can raise the INR sharply. If there is no suitable alternative, check the
          INR within 3 to 5 days and tell the anticoagulation clinic. Doxycycline and the infection
          itself can raise it too, so book the test whichever you choose.
        endorsedBy: [mei, marek, helen, sian]
        acceptance: { delay: 3h, bookmarkedBy: [amira] }
      - author: sian
        delay: 80m
        body: >-
          We also give written advice on signs of bleeding and who to ring out of hours, and book
          the INR before they leave the building.
        endorsedBy: [tom]

  - title: Pausing simvastatin during a course of clarithromycin
    author: sian
    age: 55d
    careSetting: primary
    conditionCodes: [E78, J44.0]
    body: >-
      Out of hours started a five-day macrolide for a COPD exacerbation. The patient takes
      simvastatin 40 mg at night. Is halving the statin enough, or should it stop altogether?
    replies:
      - author: marek
        delay: 50m
        body: >-
          The combination is contraindicated. Stop the statin for the course and restart it
          afterwards; a short gap matters far less than the risk of rhabdomyolysis. If they have
          already taken both, ask about muscle pain, weakness and dark urine, and check CK and
          renal function the same day if they have any.
        endorsedBy: [tom, mei, amira]
        acceptance: { delay: 4h }
      - author: mei
        delay: 2h
        body: >-
          If they use a compliance aid, ring the pharmacy today. The statin will already be sealed
          in this week's tray.

  - title: Colchicine alongside a macrolide
    author: yusuf
    age: 128d
    careSetting: secondary
    conditionCodes: [M10, J18, N18]
    body: >-
      Gout flare on day two of clarithromycin for pneumonia. eGFR is 42, so I want to avoid an
      NSAID. The prescribing system flags colchicine. Is a reduced dose reasonable?
    replies:
      - author: mei
        delay: 25m
        body: >-
          Avoid it here: clarithromycin raises colchicine exposure, most of all in renal
          impairment, and the toxicity can be fatal. A short course of prednisolone is the usual
          alternative. Agree it with your registrar, and make sure a hot joint in someone with an
          infection is not septic arthritis first.
        endorsedBy: [tom, priya, helen]
        acceptance: { delay: 2h, bookmarkedBy: [tom] }

  - title: Single dental extraction for a patient taking apixaban
    author: hannah
    age: 4d
    careSetting: primary
    conditionCodes: [Z92.1, K02]
    body: >-
      Straightforward extraction of one premolar planned. The patient takes apixaban long term for
      AF and a relative has told them to stop it for a week. I would rather not interrupt it at
      all. Does that match what anticoagulation services advise?
    bookmarkedBy: [tom]
    replies:
      - author: tom
        delay: 3h
        body: >-
          It does. SDCEP treats a simple extraction as low bleeding risk, so carry on without a
          break. Book early in the day, pack and suture if needed, and advise paracetamol rather
          than an NSAID. Speak to the prescriber first if there is renal or liver disease, or an
          antiplatelet as well.
        endorsedBy: [marek, mei]
      - author: marek
        delay: 7h
        body: Please check they haven't already stopped. A week off is a real stroke risk.
