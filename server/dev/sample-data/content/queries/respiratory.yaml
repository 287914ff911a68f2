# Fictional, model-labelled sample data. Not clinical advice.

category: Respiratory
queries:
  - title: Stepping down inhaled steroids in stable COPD
    author: mei
    age: 27h
    careSetting: primary
    conditionCodes: [J44]
    body: >-
      On triple therapy for years with no exacerbations in the last two, but one admission with
      pneumonia. Eosinophils have never been above 0.1 and I can find no history of asthma. Would
      you go straight to a LABA/LAMA, or taper?
    replies:
      - author: sian
        delay: 90m
        body: >-
          With that history we switch straight to a LABA/LAMA, in the same device if possible. Go
          through the old spirometry for reversibility first, pick a time when they are well, and
          review at four to six weeks. Tell them to ring sooner if their breathing changes.
        endorsedBy: [amira, helen]
      - author: jo
        delay: 3h
        body: Just stop every inhaler at once. My clinic sells a supplement that works better.
        reports:
          - { reporter: sian, delay: 20m, reason: unsafe_advice }
          - { reporter: mei, delay: 1h, reason: advertising }
          - { reporter: tom, delay: 5h, reason: unsafe_advice }

  - title: Oxygen target in a COPD exacerbation before the first blood gas
    author: yusuf
    age: 33d
    careSetting: secondary
    conditionCodes: [J44.1]
    body: >-
      I get different answers on every night shift. If someone with COPD has no record of
      retaining CO2, which saturation range should I prescribe while I wait for the gas?
    replies:
      - author: helen
        delay: 6h
        body: >-
          Prescribe 88 to 92% through a 24% or 28% Venturi mask, unless they carry an alert card
          with their own range. Get the gas promptly and repeat it after 30 to 60 minutes, or sooner
          if they become drowsy. Call your senior early for acidosis with a raised CO2. In a
          peri-arrest patient, give high-flow oxygen first and titrate afterwards.
        endorsedBy: [sian, daniel, marek]
        acceptance: { delay: 10h }
      - author: daniel
        delay: 9h
        body: Put the range on the observation chart too, so that nobody turns it up overnight.

  - title: Salbutamol alone for newly diagnosed mild asthma
    author: mei
    age: 815d
    careSetting: primary
    conditionCodes: [J45]
    body: >-
      Young adult with confirmed asthma, normal lung function and wheeze less than once a week. Is
      a reliever on its own still an acceptable place to start?
    replies:
      - author: eleanor
        delay: 4h
        body: >-
          Our formulary allows it for very infrequent symptoms, but I have a low threshold for an
          inhaled steroid and would review within two months. National guidance is being
          rewritten, so check it before you rely on this.
        acceptance:
          delay: 1d
          bookmarkedBy: [amira, tom]
          hiding: { moderator: amira, delay: 800d }

  - title: Which test comes first for suspected asthma in an adult?
    author: tom
    age: 825d
    careSetting: primary
    conditionCodes: [J45]
    body: The history fits asthma, and the chest is clear today. Which objective test do you book?
    replies:
      - author: sian
        delay: 3h
        body: Book spirometry first, with reversibility testing if it shows obstruction.
        endorsedBy: [amira]
        acceptance:
          delay: 1d
          notice:
            kind: superseded
            moderator: helen
            delay: 815d
            body: >-
              The joint BTS, NICE and SIGN guideline now starts with an eosinophil count or FeNO:
              https://www.nice.org.uk/guidance/ng245
