# Fictional, model-labelled sample data. Not clinical advice.

category: Wound care
queries:
  - title: Compression for a venous ulcer when the ABPI is borderline
    author: sian
    age: 5h
    careSetting: primary
    conditionCodes: [I83.0, I73]
    body: >-
      Covering the leg clinic this week. Shallow gaiter ulcer for six weeks with staining and
      oedema, so it looks venous, but the ABPI is 0.76. Would you start any compression while we
      wait for vascular?
    bookmarkedBy: [amira]
    replies:
      - author: grace
        delay: 25m
        body: Any diabetes, rest pain or loss of sensation? And what did the Doppler sound like?
      - author: sian
        delay: 50m
        body: >-
          No diabetes, rest pain or claudication. The foot is warm, sensation is intact and both
          signals were biphasic.
      - author: grace
        delay: 85m
        body: >-
          Then I would treat it as mixed disease: refer to vascular and avoid full compression. Our
          pathway allows up to 20 mmHg meanwhile, applied by someone trained, with a skin and pain
          check in 24 to 48 hours. They should take it off and ring you for new pain, numbness or a
          colour change.
        endorsedBy: [fiona, amira, daniel]
      - author: nia
        delay: 3h
        body: Worth a MUST score while they are with you. Oedema can hide a lot of weight loss.

  - title: Dry black heel in a bedbound patient
    author: fiona
    age: 2d
    careSetting: primary
    conditionCodes: [L89, Z51.5]
    body: >-
      Prognosis of a few weeks, with dry, intact eschar on one heel. No redness, odour or pain, and
      I can't feel foot pulses. We are offloading and keeping it dry, but the family ask why we
      aren't dressing it. Would you do anything else, and how do you explain it?

  - title: Closing a skin tear on very fragile skin
    author: yusuf
    age: 12d
    careSetting: secondary
    conditionCodes: [R29.6]
    body: >-
      Forearm skin tear after a fall on the ward, in a patient on long-term steroids. The flap is
      pale but covers most of the wound. I reached for adhesive strips and was told not to. What
      should I use?
    replies:
      - author: grace
        delay: 70m
        body: >-
          Strips pull on skin that has already failed once. Irrigate, ease the flap back with a
          damp gloved finger and cover it with a soft silicone dressing. Draw an arrow to show
          which way to peel it off. A pale flap needs another look within 24 to 48 hours. Check
          tetanus status and complete the post-fall review.
        endorsedBy: [fiona, helen, sian]
        acceptance: { delay: 2d }
      - author: marcus
        delay: 1d
        body: Order dressings from my online shop. Members get a discount on their first box.
        reports:
          - { reporter: tom, delay: 1h, reason: advertising }
          - { reporter: amira, delay: 3h, reason: advertising }
        removal: { moderator: helen, delay: 2d }
