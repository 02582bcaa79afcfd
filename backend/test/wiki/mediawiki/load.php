<?php
// Loads the reference pages and photos. One wiki stands for both the guide and the encyclopedia.

use MediaWiki\MediaWikiServices;

require getenv('MW_INSTALL_PATH') . '/maintenance/Maintenance.php';

class LoadReferenceData extends Maintenance
{
    private const GUIDE_PAGES = [
        'Boston' => 'en-Boston.wikitext',
        'Kyoto/Higashiyama' => 'en-Kyoto_Higashiyama.excerpt.wikitext',
        'Rhodes (city)' => 'en-Rhodes_city.wikitext',
        'Tokyo/Roppongi' => 'en-Tokyo_Roppongi.wikitext',
    ];

    private const ARTICLE_PHOTOS = [
        'Colosseum' => 'rome-colosseum.jpg',
        // The reference data has one photo of Rome, so these three borrow a likeness.
        'Pantheon, Rome' => 'washington-lincoln-memorial.jpg',
        'Roman Forum' => 'arles-amphitheatre.jpg',
        "St. Peter's Basilica" => 'berlin-cathedral.jpg',
        'Berlin Cathedral' => 'berlin-cathedral.jpg',
        'Brandenburg Gate' => 'berlin-brandenburg-gate.jpg',
        'Christ the Redeemer (statue)' => 'rio-christ-the-redeemer.jpg',
        'Eiffel Tower' => 'paris-eiffel-tower.jpg',
        'Gateway of India' => 'mumbai-gateway-of-india.jpg',
        'Hawa Mahal' => 'jaipur-hawa-mahal.jpg',
        'Hungarian Parliament Building' => 'budapest-parliament-interior.jpg',
        'Lincoln Memorial' => 'washington-lincoln-memorial.jpg',
    ];

    public function execute()
    {
        $data = getenv('REFERENCE_DATA');
        $user = User::newFromName('Admin');
        foreach (array_unique(self::ARTICLE_PHOTOS) as $photo) {
            $this->upload("$data/photos/$photo", $user);
        }
        foreach (self::GUIDE_PAGES as $title => $file) {
            $this->save($title, file_get_contents("$data/wikivoyage/$file"), $user);
        }
        $excerpts = json_decode(file_get_contents("$data/wikivoyage/wikipedia-2026-rome.excerpt.json"), true);
        $blurbs = array_column($excerpts, 'blurb', 'title');
        foreach (array_keys($blurbs + self::ARTICLE_PHOTOS) as $title) {
            $photo = isset(self::ARTICLE_PHOTOS[$title]) ? '[[File:' . self::ARTICLE_PHOTOS[$title] . '|thumb|300px]]' : '';
            $this->save($title, "$photo\n" . ($blurbs[$title] ?? ''), $user);
        }
        $this->save('Flavian Amphitheatre', '#REDIRECT [[Colosseum]]', $user);
        $this->save('Ródos', '#REDIRECT [[Rhodes (city)]]', $user);
        DeferredUpdates::doUpdates();
    }

    private function upload(string $path, User $user): void
    {
        $file = MediaWikiServices::getInstance()->getRepoGroup()->getLocalRepo()->newFile(basename($path));
        $status = $file->upload($path, 'Reference photo', '', 0, false, false, $user);
        if (!$status->isOK()) {
            $this->fatalError("Cannot upload $path: $status");
        }
    }

    private function save(string $title, string $wikitext, User $user): void
    {
        $page = MediaWikiServices::getInstance()->getWikiPageFactory()->newFromTitle(Title::newFromText($title));
        $status = $page->doUserEditContent(new WikitextContent($wikitext), $user, 'Reference page');
        if (!$status->isOK()) {
            $this->fatalError("Cannot save $title: $status");
        }
    }
}

$maintClass = LoadReferenceData::class;
require RUN_MAINTENANCE_IF_MAIN;
