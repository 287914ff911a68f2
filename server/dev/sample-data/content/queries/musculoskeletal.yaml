# Fictional, model-labelled sample data. Not clinical advice.

category: Musculoskeletal
queries:
  - title: Safety-netting for cauda equina syndrome in sciatica
    author: amira
    age: 63d
    careSetting: primary
    conditionCodes: [M54.3, G83.4]
    body: >-
      We are rewriting our back pain template. "Any bladder or bowel problems?" seems to get a no
      from everyone. Which questions do you find people actually understand?
    replies:
      - author: daniel
        delay: 9h
        body: >-
          Be concrete. Does it feel different when you wipe? Is it hard to start passing urine, or
          to feel the flow? Any change in sexual sensation, or pain or weakness spreading to both
          legs? Give the list in writing, say that any new one means emergency assessment that day,
          and record that you did.
        endorsedBy: [helen, yusuf, sian]
        acceptance: { delay: 1d }

  - title: Denosumab injection is six weeks overdue
    author: tom
    age: 15d
    careSetting: primary
    conditionCodes: [M81]
    body: >-
      Noticed during an anticoagulant review: four years of denosumab, and the last recall was
      missed. The patient thought it was a planned break, like the one a friend had from
      alendronate. How urgently should I chase this?
    replies:
      - author: helen
        delay: 3h
        body: >-
          This week. There is no drug holiday with denosumab, because rebound bone loss can cause
          vertebral fractures. Check calcium, vitamin D and renal function, give it as soon as those
          allow, and ask about new back pain. Any plan to stop needs specialist advice.
        endorsedBy: [mei, amira]
      - author: hannah
        delay: 1d
        body: >-
          If it was put off for dental work, ask the dentist to speak to the prescriber. Routine
          treatment is no reason to delay it.
        reports:
          - { reporter: jo, delay: 2h, reason: other, note: Not an answer to the question. }
        dismissal: { moderator: amira, delay: 9h }
