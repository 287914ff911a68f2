# Fictional, model-labelled sample data. Not clinical advice.

category: Diabetes and endocrine
queries:
  - title: Afternoon hyperglycaemia on a short course of prednisolone
    author: yusuf
    age: 12m
    careSetting: secondary
    conditionCodes: [E11, J44.1]
    body: >-
      Type 2 diabetes on metformin alone, day two of five of prednisolone 30 mg. Glucose is 7 on
      waking but 15 to 17 by teatime, ketones negative. Likely home tomorrow. Would you treat for
      the remaining days, and what monitoring would you ask for after discharge?

  - title: Restarting an SGLT2 inhibitor after an acute kidney injury
    author: amira
    age: 2h
    careSetting: primary
    conditionCodes: [E11, N17, N18]
    body: >-
      Type 2 diabetes and CKD, admitted three weeks ago with AKI after gastroenteritis.
      Dapagliflozin was held and the discharge letter says "GP to review". Now eating and drinking
      normally, and eGFR is back to 52 from a baseline of 55. Is there a reason to wait any longer?
    bookmarkedBy: [tom]
    replies:
      - author: priya
        delay: 40m
        body: >-
          With a clear cause, renal function near baseline and normal fluid status, I would restart
          now. First confirm there was no ketoacidosis during the admission; if there was, ask the
          diabetes team. A small early dip in eGFR is expected. If an ACE inhibitor or diuretic was
          also held, bring them back one at a time.
        endorsedBy: [marek, mei]
      - author: tom
        delay: 95m
        body: >-
          Go over the sick day rules in writing when you restart: pause it during vomiting,
          diarrhoea or poor intake, and resume after 24 to 48 hours of eating and drinking normally.
          Mention that ketoacidosis can happen with a near-normal glucose.
        endorsedBy: [sian]

  - title: Levothyroxine dose after a positive pregnancy test
    author: mei
    age: 41d
    careSetting: primary
    conditionCodes: [E03, Z34]
    body: >-
      About five weeks pregnant, on levothyroxine 100 micrograms with a normal TSH four months ago.
      The booking appointment is weeks away. Should the dose change before we have new results?
    replies:
      - author: amira
        delay: 45m
        body: >-
          Don't wait for booking, because requirements rise early. Take TFTs today and ask
          endocrinology or the obstetric team for same-day advice on the dose. Ours usually advise
          an extra 25 to 50 micrograms straight away, with TFTs about every four weeks at first.
          Keep pregnancy vitamins containing iron or calcium four hours apart from it.
        endorsedBy: [tom, priya]
        acceptance: { delay: 2h }
