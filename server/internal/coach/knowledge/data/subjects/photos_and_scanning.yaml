answers:
  - question: How do I take the best scan photo?
    phrasings: >-
      scan photo tips; take a good scan; lighting for scan; scan with glasses; scan with makeup;
      scan with beard; should i smile for scan; no face found; scan keeps failing; scan; makeup
      raise my score; does makeup affect scan; filter affect score; hair back for scan; smile
      affect score
    text: >-
      Face a window, and hold the phone at arm's length and eye level. Look straight ahead with a
      neutral expression and closed lips, hair back and glasses off, with no filter. Keep your
      whole face in the frame. A beard hides the jaw and makeup evens the skin, so keep those the
      same from scan to scan.

  - question: How often should I scan?
    phrasings: >-
      how often scan; when to rescan; track progress; scan every day; compare scans; progress
      photos
    text: >-
      Every 2 to 4 weeks is plenty, since skin and habits take that long to show and daily
      differences are just lighting. Use the same spot and time of day. With Pro, select two scans
      in History to compare them. If you notice that scanning leaves you feeling worse, take a
      break from it.

  - question: How do I look better in photos?
    phrasings: >-
      photo; pose for photos; best angle; not photogenic; look bad in photos; dating profile
      photo; good side; jawline in photos; smile in photos
    styleId: guide-photo-angles
    text: >-
      Face soft window light, with the camera at or just above eye level and at least 4 feet away,
      zoomed to 2x. Stand tall, turn slightly to one side, and ease your forehead forward and down
      to define the jaw. Breathe out, think of something funny, and take a lot of shots.

  - question: Why do I look different in photos than in the mirror?
    phrasings: >-
      mirror vs photo; inverted filter; flipped photo; selfie distortion; back camera looks
      different; how others see me; front camera nose big; look good in mirror but bad in photos;
      mirror good camera bad; camera makes my face look wide; face looks weird in selfies; which
      is real mirror or camera; lens distortion; true mirror
    text: >-
      You're used to your mirror image, so an unflipped photo looks odd to you, though it's the
      version everyone else knows and finds normal. Close-up lenses also distort: at 12 inches a
      nose looks about 30% wider. A photo from 5 feet away is more accurate, and in person people
      see you moving, which no still captures.

  - question: Why was my photo refused?
    phrasings: >-
      photo rejected; no face found; scan error; says face turned; photo too dark; photo too
      blurry; crop to one face; scan failed; scan not working
    text: >-
      The scan needs one whole face, looking straight at the camera, sharp and well lit. Face a
      window, hold the phone at arm's length, and keep your forehead and chin inside the crop. If
      someone else is in the shot, crop them out. A refused photo doesn't use up a scan.
