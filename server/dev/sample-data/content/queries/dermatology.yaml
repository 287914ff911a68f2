# Fictional, model-labelled sample data. Not clinical advice.

category: Dermatology
queries:
  - title: Still itching two weeks after permethrin for scabies
    author: callum
    age: 24d
    careSetting: primary
    conditionCodes: [B86]
    body: >-
      Resident in supported housing had two applications a week apart and is still scratching. I
      can't see new burrows. Staff are asking for a third round. Is this treatment failure?
    replies:
      - author: amira
        delay: 2h
        body: Were close contacts treated on the same day, and was the bedding hot washed?
      - author: callum
        delay: 3h
        body: Yes to both, and staff helped with the application. Nobody else has symptoms now.
      - author: amira
        delay: 6h
        body: >-
          Then it is most likely post-scabetic itch, which can last a month or so. Use an emollient,
          with crotamiton or a mild topical steroid, rather than more permethrin, which irritates.
          Re-examine if new burrows appear or it is no better by four weeks.
        endorsedBy: [mei, grace]
        acceptance: { delay: 18h }

  - title: Parents worried about topical steroids for a toddler's eczema
    author: mei
    age: 17d
    careSetting: primary
    conditionCodes: [L20]
    body: >-
      Flexural eczema that is disturbing sleep, with no sign of infection. The hydrocortisone is
      unopened because of videos about steroid withdrawal. How do you take the worry seriously and
      still get the flare treated?
    replies:
      - author: grace
        delay: 1d
        body: >-
          I ask what they have seen first, then explain that those reactions mostly follow long use
          of much stronger steroids. Show a fingertip unit, write down where it goes and when to
          stop, and book a review in two weeks. Mention the fire risk of emollient on fabric too.
        endorsedBy: [amira]
