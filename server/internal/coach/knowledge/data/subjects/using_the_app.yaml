answers:
  - question: What happens to my photo?
    phrasings: >-
      is my photo stored; privacy; do you keep my photo; who sees my photo; is my data safe; are
      my messages saved; sell my data; can you see my photo; keep my selfie; save my pictures;
      photo uploaded; train ai on my face; store my face; delete my photo from server; photo
      private; share my photo; data privacy
    text: >-
      Your cropped photo goes to our server, is measured in memory and is discarded right away.
      Only a small thumbnail and your results stay, on your phone. I never see the photo, only
      your shape and visible scores, and the server doesn't store or log these messages. There is
      no account.

  - question: How do I delete my data?
    phrasings: >-
      delete scan; delete my data; delete account; erase history; new phone data; reinstall
    text: >-
      To remove one scan, swipe it in History and confirm. To remove everything, choose Delete all
      data in Settings; that doesn't cancel a subscription. Your data lives only on this phone, so
      reinstalling or changing phones starts fresh.

  - question: What does Pro include?
    phrasings: >-
      subscription; pro; what do i get with pro; scores blurred; unlock scores; how many free
      scans; message limit; pro cost; is the app free; locked scores; why are scores blurred; can
      not see my other scores; only 3 messages; out of scans; do i have to pay
    text: >-
      Free includes one scan with your shape and Overall score, three matches per section, the
      first 3 days of each program and 3 coach messages a day. Pro adds all six scores, up to 20
      scans a day, every match, full programs, Compare and 50 messages a day. The upgrade screen
      shows the price in your currency.

  - question: How do I cancel or restore Pro?
    phrasings: >-
      cancel subscription; refund; restore purchases; cancel pro; charged subscription; manage
      subscription; cancel; unsubscribe; money back; stop paying
    text: >-
      Open Settings and tap Manage subscription to cancel through your app store, which also
      handles refunds. You keep Pro until the paid period ends. After a reinstall or on a new
      phone, tap Restore Purchases in Settings.

  - question: How do the plan and streak work?
    phrasings: >-
      streak; lost my streak; add a habit; how does plan work; programs; set reminder; build plan
    text: >-
      Build plan turns your latest scan into a routine, suggested habits and four programs. Your
      streak counts the days in a row on which you checked every active habit, and days with none
      scheduled don't break it. You can still check off yesterday. Set a daily reminder in
      Settings.
