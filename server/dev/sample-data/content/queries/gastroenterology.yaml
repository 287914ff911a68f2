# Fictional, model-labelled sample data. Not clinical advice.

category: Gastroenterology
queries:
  - title: Coeliac serology in someone who has already cut out gluten
    author: amira
    age: 8d
    careSetting: primary
    conditionCodes: [K90]
    body: >-
      Bloating and fatigue improved after three months off gluten, and a sibling has coeliac
      disease. tTG is negative with a normal IgA, which I assume tells me very little. How much
      gluten do you ask for before retesting?
    replies:
      - author: nia
        delay: 5h
        body: >-
          Some gluten in more than one meal every day for at least six weeks, and they should stay
          on it until any biopsy is done. If they can't face that, refer to gastroenterology rather
          than recording it as excluded.
        endorsedBy: [helen, mei]

  - title: Oral iron that nobody can tolerate three times a day
    author: callum
    age: 29d
    careSetting: both
    conditionCodes: [D50, K59]
    body: >-
      One of my patients has given up on ferrous sulfate because of nausea and constipation. Hb is
      104 and the cause is already being investigated. Is a lower dose still worth taking?
    replies:
      - author: mei
        delay: 3h
        body: >-
          Yes. One tablet a day is the usual starting dose now, or alternate days if that is still
          too much. Ask the prescriber to change it, recheck Hb within four weeks, and continue for
          about three months after it is normal.
        endorsedBy: [tom, nia, amira]
      - author: nia
        delay: 1d
        body: Keep it apart from tea, milk and antacids, which all reduce how much is absorbed.
