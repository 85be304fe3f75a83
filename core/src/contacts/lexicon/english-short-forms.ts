/** One name a row: its full forms, separated by "/", then its short forms. */
export const ENGLISH_SHORT_FORMS = `
aaron ron ronnie
abel abe
abigail abby abbie gail nabby abs
abner ab abbie
abraham/abram abe bram
adam addy ad ade
adelaide/adeline/adele/addison addie ada della heidi dell delia adela
adelbert del bert al
adelia delia dell addie
adolph/adolphus dolph dolly
adrian/adrienne/adriana ade adri
agatha/agnes aggie ness nessie
agnes nessa inez
aidan ade
aileen/eileen allie lena
alan/allen/alvin al
albert/alberto al bert bertie albie
alberta allie bert bertie berta
albertine allie bertie tina
aldo/alden/alton/alvaro al
alejandra/alessandra ale alex allie sandra
alexander/alejandro alex al alec xander sandy lex sasha ally zander sander
alexandra/alexandria alex alexa allie sandra sandy lexi sasha lex andra xandra
alexis/alexa alex lexi lex allie
alfred/alfredo al alf alfie fred freddie fredo
alfreda alfie freda freddie
algernon algy
alice/alicia/alison/alyssa allie ali elsie lisa
alina allie lina
alistair/alastair al ally
allison/alyson al allie
alma/alta/althea allie
almira/elmira myra mira ellie
alonzo/alphonse/alfonso al lon lonnie fonzie
althea thea
alvina vina
amanda mandy manda amy
ambrose brose
amelia/emilia amy mel millie mia emmy emily melia mellie
anastasia ana stacy annie tasia
anderson andy
andre/andres andy dre
andrea andie drea
andrew andy drew dre
angela/angelica/angelina/angeline angie angel
angelo angel
anita nita ana annie
ann/anne/anna/annette annie nan nancy nettie nannie ann anna
annabel/annabella/arabella anna annie bella belle ara ann bell
annalise/anneliese anna annie lisa
annemarie/annmarie ann annie marie
anselm ansel
anthony/antonio tony ant anton
antoinette/antonia toni nettie netta tonia ann
araminta minty minnie
archibald archie
arianna anna
ariel/ariana ari
arlene arly lena
armando mando
arnold arnie arn
arthur art artie
arturo art
ashley/ashton/asher ash lee
aubrey bree
audrey dee audie
augusta/augustina gussie tina aggie gus
augustus/august/augustine/angus gus augie austin
aurelia/aurora rory ora lia
avery ave
barbara barb barbie babs bobbie bab
barnabas/barnaby barney
barrett barry
barry baz
bartholomew/barton bart barty
basil baz
beatrice/beatrix bea trixie trix beattie
belinda belle linda
benjamin/benedict/bennett ben benny benji
bernadette/bernice bernie detta bunny
bernadine bernie dina
bernard bernie barney bern
bertha/bertram/bertrand bert bertie birdie
bethany beth
beverly bev bevvie
blanche bea
bonita bonnie nita
braden/brady brad
bradley/bradford brad ford
brandon/brendan bran bren
brenda bren
brenton brent
brian/brianna bri bree
bridget bridie biddy bree delia bridge
brittany/britney britt
broderick brody rick rod
bronwyn bron
brooklyn brooke
burton burt
byron ron
caitlin cait katie
caleb/callum cal
calvin cal vin vinny
cameron cam ron cammie
camille/camilla cam cammie millie
candace candy
carl/carlos/carlton carly charlie
carla/carlene carly
carlton carl
carmela/carmelita/carmen mel millie lita
carol carrie
caroline/carolyn/carolina carol carrie caro callie lynn cassie lina carly caddie
caspar/jasper cass jas
cassandra/cassidy cass cassie sandra sandy
catalina cat lina
cecil cece
cecilia/cecily celia cece cissy cecil celie
cedric ced rick ricky
celeste/celestine celia lessie
chadwick chad
charity cherry
charlene charlie char lena
charles charlie chuck chas chaz chip carl chick
charlotte/carlotta charlie lottie lotta char lola carly
chelsea chels
chester chet
christian chris kit
christina/christine/kristen chris chrissy christy tina kit christa crissy teenie
christopher chris kit topher kester
clara/clarissa/clarice claire clary rissa clara cissy
clarence clare clancy
claudette/claudine claudia
claudia claud
clayton clay
clement/clementine clem
cleopatra/cleophas cleo
clifford/clifton cliff
clinton clint
colby/colton/coleman cole colt
colette/collette lettie
colin col
colleen collie lena
conrad/connor con connie
constance connie
consuelo connie
cordelia cordy delia
corinne/cordelia cora cori
cornelius/cornelia neil con connie nellie corny nell nelia
courtney court
crystal chris chrissy
curtis curt
cynthia cindy cyn thia
cyrus/cyril cy
dakota cody kota
dalton dalt
daniel dan danny
danielle/daniela dani ellie
daphne daph daffy
darlene/marlene lena darla
david dave davy
deanna deena anna
deborah deb debbie
declan dec
deirdre/deanna/delia dee
delbert del bert
delilah lila dell
della dell
delmar/delmer del
delores dee dell lola lori dolly
delphine/delphia del delphie
demetrius/demetria demi
dennis/denise denny den
derek/derrick rick ricky
desiree desi des
desmond des desi
devin/devon dev
dexter dex
diana/diane di didi
dinah di
dolores lola dolly dee lolita lori dodie
dominic/dominique dom nick nicky nico
donald/donovan don donnie
donna donnie
doreen/doris/dora dorie dee
dorothy/dorothea dot dottie dolly dora thea dodie dorie dee
douglas doug
dudley dud
duncan dunc
dustin dusty
dwayne wayne
dwight ike
dylan dyl
earnest ernie
ebenezer eben eb
edgar/edwin/eduardo ed eddie ned
edith edie dee
edmund/edward ed eddie ted teddy ned
edna edie
edwina eddie winnie
elaine/elena lainie ellie lena
elbert/egbert/norbert/wilbert/lambert bert
eleanor/eleanora ellie ella nell nellie nora elle ellen lenny lenora norrie lena
elijah/elias/elliot eli
elisa/elise lisa ellie elsie
elisha eli lish
elizabeth liz lizzie beth betty betsy bess bessie eliza libby liza lisa ellie elsie bette buffy lizbeth liddy bet lisbeth liesl izzy
ella ellie
elmer el
elnora nora nell
eloise ellie
elsa elsie
elvira ellie vira
elwood/sherwood/linwood/haywood woody
emerson/emery/emmett em emmy
emil/emilio milo
emily/emma/emmeline em emmy millie
emmanuel/manuel manny
enrique/henrique henry rico
ephraim eph
eric rick ricky
erica ricki
ernest/ernesto ernie
ernestine ernie erna tina
ervin/erwin erv
esmeralda esme
esperanza espie
estelle/estella/esther essie stella hettie
ethel ettie
eudora dora
eugene/eugenia gene genie
eunice nicie
euphemia effie
eustace stacy
evan ev
evelyn/evangeline/eva eve evie ev eva lynn vangie
everett ev rhett
ezekiel zeke
ezra ez
fabian fabe
faith fay
faye fay
felicity/felicia flick fliss licia fee
ferdinand/fernando ferdie nando fred
finley/finnegan/phineas finn
fiona fi
fitzgerald fitz gerry
fletcher fletch
florence/flora flo flossie florrie flora floss
frances/francesca/francine fran frannie frankie fanny francie cesca
francis/francisco/franklin frank frankie fran paco pancho cisco
frederica freddie frieda rickie
frederick fred freddie fritz rick rickie eric derick
gabriel gabe gabby
gabriella/gabrielle gabby ella brie
garfield/garrett/garrison/gareth gary
genevieve gen jenny eve evie ginny viv
geoffrey/jeffrey/jefferson jeff geoff
george georgie
georgette/georgiana georgie
georgia/georgina georgie gina
gerald/gerard/jerome/jeremy/jeremiah jerry gerry jer
geraldine gerry dina deanie
gertrude gertie trudy gert trude
gilbert gil bert gib bertie
gillian/jillian jill
giovanni gio gianni
gladys glad
glenda/glenna glen
gloria glory
gordon gord gordy
grace gracie
graham gray
gregory greg
gretchen greta
griffin/griffith griff
guadalupe lupe
guillermo memo
guinevere gwen
gustav/gustavo gus
gwendolyn/gwyneth gwen wendy gwennie
hadley/hailey hallie
hannah annie nan
harold/harrison harry hal
harriet hattie harry etta
harvey harv
hazel haze
hector heck
helen/helena/ellen nell nellie lena ellie ella lennie
henrietta etta hettie nettie ettie hennie retta
henry hank harry hal hen
herbert/herman herb herbie bert
hermione hermie
hester hettie essie
hezekiah hez
hilary/hildegard hilly hilda
hilda hildy
hiram hi
hollis holly
horatio horace
hortense tensie
howard howie
hubert/hugo hugh bert hughie hub
humphrey humph
ignacio nacho iggy
ignatius iggy
imogen/imogene immy gene genie
irene rena renie
irving/irwin irv
isaac ike zac
isabel/isabella bella belle izzy isa ibby tibby bel
isadora/isidore izzy dora
isaiah/josiah zay
israel izzy
ivan van
jackson jack jax
jacob jake jay coby jakey
jacqueline jackie jack jacqui
james jim jimmy jamie jem jimbo
jameson jamie
jane/janet/janice/jeanette jan janie jenny nettie jean jessie jeanie
janelle/janine jan nell
jared jay
jasmine jazz jas
jason jay jace
jean jeanie
jeanne/jeannine jeanie jean
jebediah jeb
jedediah jed
jemima mima jem
jennifer jen jenny jenna
jeremiah jeremy
jerrold jerry
jessica/jesse jess jessie jessa
joan joanie jo
joanna/joanne/johanna jo joey joan jody hannah
jocelyn joss josie lynn
joel joe joey
joelle/jolene jo joey
john jack johnny jock jon
jonathan jon jonny nathan jonty nate
jordan jordy
jose pepe
joseph joe joey jos
josephine jo josie joey jody fina posy
joshua josh
josiah joe si
joyce joy
juanita nita nettie
judith judy jude jody
judson jud
julia/julie/juliet/juliana jules julie jill
julian/julius jules jude
june junie
justin/justine justy
karen/karina kari
katherine/kathleen/katrina/katelyn kate katie kathy kat kay kit kitty cass trina kath
kayla/kayleigh/makayla kay
kelly/kelsey kel
kenneth/kendrick/kendall ken kenny
kevin kev
kimberly kim kimmy kimber
kingsley/kingston king
kirsten kirsty
lachlan lachie
lafayette lafe
lancelot lance
latasha tasha
latisha/leticia tish tisha lettie
latoya toya
laura/lauren/loretta/lorraine laurie lori lolly
laverne vern verna
lavinia vinnie vina
lawrence/lorenzo larry laurie lon lars laz enzo
leah/leanne/leland/leila lee
lemuel lem
lenore nora lennie
leona/leola lee lona
leonard/leonardo/leopold/leon leo len lenny leon
leonora/lenora/honora nora
leroy lee roy
leslie/lester les
letitia lettie tish
levi lee
lillian/liliana lily lil lila
lincoln linc
linda/lindsay lindy lynn
lionel leo
lois lou
loretta etta retta
lorraine rainie
louis/lewis lou louie
louise/louisa/eloise lou lulu lois louie weezie
luann/luella lou lulu ella
lucas luke
lucian/lucius luke lou
lucille/lucinda/lucia lucy lu cindy lou lulu
lucretia lucy
luther lou
lydia liddy
lynette/lynne lynn nettie
mabel mab belle
mackenzie mac kenzie
madeline/madison/magdalena maddie magda lena madge maud lynn
malcolm mal mac
marcella marcia cella
marcia/marcella marcy
marcus mark
marcus/marco marky
margaret/margarita/marguerite maggie meg peggy peg marge margie madge greta rita daisy margo mags maisie may gretchen margery midge
marian/marianne mary mamie
maribel/marisol/marisa/mariah mari
marilyn lynn
marjorie marge margie
marlene marla marley
marshall marsh
martha marty mattie patty mart patsy
martin/martina marty
marvin marv
mary/maria/marilyn molly polly mae mamie mia mimi minnie mitzi mari
maryann/marybeth/maryellen/marylou mary
mason mace
matilda tilly tilda mattie maud
matthew/matthias matt matty
maud maudie
maureen reenie
maurice/morris/maureen/mohammed/muhammad/moses mo moe morrie maury
maximilian/maxwell/maxine max maxie
mckenna kenna
megan meg meggie
melanie/melody/melvin mel mellie
melinda mel mindy linda lindy
melissa mel missy lissa lisa millie
mercedes mercy sadie
meredith merry
micah/micajah mike
michael mike mikey mick mickey mitch
michaela kayla
michelle/michaela shelly mickey shell mich
mildred/millicent millie
miles milo
milton milt
minerva minnie
miranda randy mandy mira
miriam mimi mitzi
mitchell mitch mitchy
monica mona monnie
montgomery/montague monty
morgan mo
mortimer/morton mort morty
myrtle myrt mert
nadine dee
nancy nan nance
naomi nomi omi
napoleon nap leon
natalie/natalia nat nattie tali talia
natasha nat tasha tash
nathan/nathaniel nate nat nathan natty than
nelson nels
nicholas nick nicky nico cole claus
nicole/nicola/nicolette nikki nic cole nico
nigel nige
nora norrie
norman norm
octavia/octavius tave tavia
oliver ollie nollie
olivia/olive liv livvy ollie nollie livia olive
ophelia phelia
orlando/rolando lando
oswald/oscar/osborne oz ozzie
pamela pam pammy
patience pat patty
patricia pat patty patsy trish tricia trisha tish
patrick pat paddy rick patsy
paul/paula/pauline paulie polly
pauline lina paula
pearl pearlie
penelope penny pen nell
percival percy perce
peregrine perry
peter pete petey
philip/philippa phil pip pippa
philomena mena phil
phyllis phil
priscilla cilla prissy pris
prudence prue prudy
quentin/quincy/quinton quinn quint
rachel rae shelly rach ray
rajesh/rajiv/rajendra raj
ramona mona
randall/randolph randy rand dolph
raphael rafa rafe
raquel rocky
raymond ray
rebecca becky becca beck reba bex
regina gina reggie gena
reginald reg reggie rex
renata rena
renee rennie
reuben rube ben
reynold/reynaldo rey
rhoda rhodie
rhonda ronnie
richard/ricardo rich richie rick ricky dick dickie rico
robert/roberto bob bobby rob robbie bert robin bo
roberta bobbie robbie bertie robin berta
robin robbie
rocco rocky
roderick/rodney rod roddy rick ricky
roger rog rodge
roland rollie lanny
roman rome
ronald ron ronnie
roosevelt rosie
rose/rosa/rosemary/rosalind/rosalie/rosalyn/roseanne rosie rose roz linda rosa
rosetta/rosella rose rosie etta
rowena ro
roxanne/roxana roxie rox
rudolph rudy dolph rolf
russell russ rusty
ruth ruthie
sabrina brina bree
salvatore/salvador sal
samantha/samuel/samson sam sammy
sandra sandy
sanford sandy
sarah sally sadie sal
savannah savvy anna
scott scotty
sebastian seb bastian
selena/serena lena rena
seraphina sera fina
seymour sy
shannon shan
sharon/cheryl shari sherry
sheila shelly
sheldon/shelby/rochelle shelly shel
sheridan sherry
sherman sherm
shirley shirl
sidney sid
sigmund/siegfried sig ziggy
simon/silas si
skylar sky
solomon sol solly
sonia/sonya sonny
sophia sophie soph
spencer spence
stacy stace
stanley stan
stephanie steph steffi stevie fanny
stephen/steven steve stevie steph
stuart/stewart stu
sullivan sully
susan/susanna/suzanne sue susie sukey suze
sylvester sly syl
sylvia syl sylvie
tabitha tabby
tamara tammy tam
tatiana tanya tati
taylor tay
terence terry tel
terrell terry
thaddeus thad tad
theodore/theodora theo ted teddy dora thea
theodosia theo dosia
theophilus theo
theresa terry tess tessa tessie tracy reese resa tressa
thomas tom tommy
thomasina tommie tamsin
tiffany tiff
timothy tim timmy
tobias toby tobe
travis trav
trenton trent
trevor trev
tristan tris
tyler/tyrone/tyson ty
ulysses uly
ursula ursie sula
valerie/valentine/valentina val vallie
vanessa nessa ness van nessie
vernon vern
veronica ronnie vera nicky ron nica
victor vic
victoria vicky vic tori toria
vincent/vincenzo vince vinny vin
violet/viola vi lettie
virgil virg
virginia ginny ginger jenny virgie gina
vivian viv vivi
wallace wally
walter walt wally
wendell/wendy wen
wesley wes
whitney whit
wilbur/wilfred/wilson/willard will willie
wilhelmina mina minnie billie wilma willie willa
william will bill billy willie liam wills
wilma willie billie
winifred winnie freddie win freda
winona nona winnie
winston/winfield win winnie
woodrow woody
xavier xavi
yolanda yoli
yvonne vonnie
zachary/zachariah zach zack zacky
zebulon/zebedee zeb
`
